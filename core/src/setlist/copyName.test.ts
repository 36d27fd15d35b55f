import { describe, expect, it } from 'vitest';

import { createCopyName } from './copyName';

describe('createCopyName', () => {
  it('numbers the first copy 2', () => {
    expect(createCopyName('Friday', [{ name: 'Friday' }], 60)).toBe('Friday (2)');
  });

  it('replaces the number of a copy', () => {
    expect(createCopyName('Friday (2)', [{ name: 'Friday (2)' }], 60)).toBe('Friday (3)');
  });

  it('keeps a year in parentheses', () => {
    expect(createCopyName('Tour (2027)', [], 60)).toBe('Tour (2027) (2)');
  });

  it('truncates by code points to fit the suffix', () => {
    expect(createCopyName('🥁'.repeat(8), [], 8)).toBe('🥁🥁🥁🥁 (2)');
  });
});
