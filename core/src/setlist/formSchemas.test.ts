import { describe, expect, it } from 'vitest';

import { setlistNameSchema, songNameSchema, songNotesSchema } from './formSchemas';

describe('form schemas', () => {
  it('trims a name and removes control characters', () => {
    expect(songNameSchema.parse('  Night\u0000 Market\n')).toBe('Night Market');
  });

  it('counts length in code points', () => {
    expect(songNameSchema.safeParse('🥁'.repeat(80)).success).toBe(true);
  });

  it.each([
    ['nameRequired', songNameSchema, ' \t'],
    ['songNameTooLong', songNameSchema, 'a'.repeat(81)],
    ['setlistNameTooLong', setlistNameSchema, 'a'.repeat(61)],
    ['notesTooLong', songNotesSchema, 'a'.repeat(2001)],
  ])('reports %s', (code, schema, text) => {
    expect(schema.safeParse(text).error.issues.map(({ message }) => message)).toEqual([code]);
  });
});
