// Field schemas reject a value of the wrong type and correct a value that is out of range.
import { z } from 'zod';

import { clampToRange, type NumericRange } from '../clamp';
import type { Pattern } from '../rhythm/pattern';

// Files edited by hand contain numbers as text, with a decimal point or comma.
const numericTextSchema = z
  .string()
  .regex(/^\s*-?\d{1,15}([.,]\d+)?\s*$/)
  .transform((text) => Number(text.replace(',', '.')));

export const numberField = z.union([z.number(), numericTextSchema]);

export function createDecimalField(range: NumericRange): z.ZodType<number> {
  return numberField.transform((value) => clampToRange(value, range));
}

export function createIntegerField(range: NumericRange): z.ZodType<number> {
  return numberField.transform((value) => clampToRange(Math.round(value), range));
}

/** `options` must be the consecutive integers from 1. */
export function createOrdinalField<Option extends number>(
  options: readonly Option[],
): z.ZodType<Option> {
  return createIntegerField({ min: 1, max: options.length }) as z.ZodType<Option>;
}

/** A string outside `options` becomes `fallback`. Case and white space are ignored. */
export function createEnumField<Option extends string>(
  options: readonly Option[],
  fallback: Option,
): z.ZodType<Option> {
  return z.string().transform((text) => {
    const compactText = text.replace(/\s/g, '').toLowerCase();
    return options.find((option) => option.toLowerCase() === compactText) ?? fallback;
  });
}

/** Drops the items past `maxLength` before it validates, so a very long list costs no more. */
export function createListField<Item>(item: z.ZodType<Item>, maxLength: number): z.ZodType<Item[]> {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, maxLength) : value),
    z.array(item),
  );
}

/** More than the steps or beats of a bar in any signature. */
export const MAX_BAR_LIST_LENGTH = 32;

const stepsField = createListField(z.boolean(), MAX_BAR_LIST_LENGTH).default([]);

/** The voices are resized to the signature by `normalizeSongContent`. */
export const patternField: z.ZodType<Pattern> = z.object({
  stepsPerBar: numberField.default(0),
  kick: stepsField,
  snare: stepsField,
  hihat: stepsField,
});

export interface FieldDefinition<Value> {
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export type FieldTable<Fields> = { [Name in keyof Fields]: FieldDefinition<Fields[Name]> };

/** In the returned schema, `null` clears the field to `defaultValue`. */
export function defineField<Value>(
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): FieldDefinition<Value> {
  return { schema: schema.nullable().transform((value) => value ?? defaultValue), defaultValue };
}

export function getDefaultValues<Fields>(table: FieldTable<Fields>): Fields {
  const definitions = Object.entries<FieldDefinition<unknown>>(table);
  const entries = definitions.map(([name, { defaultValue }]) => [name, defaultValue]);
  return Object.fromEntries(entries) as Fields;
}

function omitUndefinedValues(fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** The schema omits fields that are missing from its input and drops unknown ones. */
export function createPatchSchema<Fields>(table: FieldTable<Fields>): z.ZodType<Partial<Fields>> {
  const definitions = Object.entries<FieldDefinition<unknown>>(table);
  // Not exactOptional: it runs the schema of each missing field, which slows sparse input.
  const entries = definitions.map(([name, { schema }]) => [name, schema.optional()]);
  return z.object(Object.fromEntries(entries)).transform(omitUndefinedValues) as z.ZodType<
    Partial<Fields>
  >;
}
