// The compact form of a song's content: default values are omitted and patterns are bit masks.
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { Pattern } from '../rhythm/pattern';
import { getStepsPerBar } from '../rhythm/signature';
import type { Song } from '../setlist/records';
import { DEFAULT_SECTION } from '../setlist/section';
import {
  DEFAULT_SONG_CONTENT,
  SONG_FIELD_NAMES,
  songPatchSchema,
  type SongContent,
} from '../setlist/song';

export type StoredFields = Record<string, unknown>;

/** The step count, then kick, snare and hi-hat in hexadecimal. Bit 0 is the first step. */
const PATTERN_TEXT = /^(\d{1,2}):([\da-f]+):([\da-f]+):([\da-f]+)$/;

function encodePattern({ stepsPerBar, kick, snare, hihat }: Pattern): string {
  const encodeSteps = (steps: boolean[]): string =>
    steps.reduce((mask, isHit, index) => (isHit ? mask | (1 << index) : mask), 0).toString(16);
  return [stepsPerBar, encodeSteps(kick), encodeSteps(snare), encodeSteps(hihat)].join(':');
}

function decodePattern(value: unknown): Pattern {
  const [, stepCount, kick, snare, hihat] = PATTERN_TEXT.exec(String(value)) ?? [];
  if (!kick || !snare || !hihat) throw new Error(`Invalid stored pattern: ${String(value)}`);
  const stepsPerBar = Number(stepCount);
  const decodeSteps = (maskText: string): boolean[] => {
    const mask = parseInt(maskText, 16);
    return Array.from({ length: stepsPerBar }, (_, index) => (mask & (1 << index)) !== 0);
  };
  return {
    stepsPerBar,
    kick: decodeSteps(kick),
    snare: decodeSteps(snare),
    hihat: decodeSteps(hihat),
  };
}

function encodeFields<Fields extends { pattern: Pattern | null }>(
  fields: Fields,
  defaults: Fields,
): StoredFields {
  const stored: StoredFields = {};
  for (const name in defaults) {
    if (!isEqual(fields[name], defaults[name])) stored[name] = fields[name];
  }
  if (stored.pattern && fields.pattern) stored.pattern = encodePattern(fields.pattern);
  return stored;
}

// Songs are immutable, so saving a setlist encodes only the songs that changed.
const encodedContents = new WeakMap<SongContent, StoredFields>();

export function encodeSongContent(song: SongContent): StoredFields {
  const cached = encodedContents.get(song);
  if (cached) return cached;
  const stored = encodeFields(song, DEFAULT_SONG_CONTENT);
  if (stored.sections)
    stored.sections = song.sections.map((section) => encodeFields(section, DEFAULT_SECTION));
  encodedContents.set(song, stored);
  return stored;
}

/** The copy shares the encoded content of `song`, so a reorder encodes no song again. */
export function copyWithPosition(
  song: Song,
  fields: Pick<Song, 'position' | 'positionUpdatedAt'>,
): Song {
  const copy = { ...song, ...fields };
  encodedContents.set(copy, encodeSongContent(song));
  return copy;
}

const storedSectionsSchema = z.array(
  z.looseObject({ pattern: z.string().transform(decodePattern).exactOptional() }),
);

function expandField(name: string, value: unknown): unknown {
  if (name === 'pattern') return decodePattern(value);
  return name === 'sections' ? storedSectionsSchema.parse(value) : value;
}

function parseField(name: string, value: unknown): unknown {
  const patch: StoredFields = songPatchSchema.parse({ [name]: expandField(name, value) });
  return patch[name];
}

// A library repeats a few hundred tempos, signatures and patterns. Parsing each distinct value
// once keeps the schema's cost out of the launch time.
const parsedValuesByField = new Map<string, Map<unknown, unknown>>(
  SONG_FIELD_NAMES.map((name) => [name, new Map()]),
);

function decodeField(name: string, value: unknown): unknown {
  const isFreeText = typeof value === 'string' && (name === 'name' || name === 'notes');
  if (isFreeText) return value;
  const parsedValues = parsedValuesByField.get(name);
  if (!parsedValues) throw new Error(`Unknown stored song field: ${name}`);
  if (typeof value === 'object') return parseField(name, value);
  if (!parsedValues.has(value)) parsedValues.set(value, parseField(name, value));
  return parsedValues.get(value);
}

/** Mutates `target`. Throws if `stored` has an unknown field or a value of the wrong type. */
export function assignStoredFields<Target extends SongContent>(
  target: Target,
  stored: StoredFields,
): Target {
  const fields: StoredFields = target;
  for (const name in stored) fields[name] = decodeField(name, stored[name]);
  if (target.pattern.stepsPerBar !== getStepsPerBar(target.signature))
    throw new Error(`Stored pattern does not fit signature ${target.signature}`);
  return target;
}

/** Throws as `assignStoredFields` does. */
export function decodeSongContent(stored: StoredFields): SongContent {
  return assignStoredFields({ ...DEFAULT_SONG_CONTENT }, stored);
}
