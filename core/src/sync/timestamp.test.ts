import { afterEach, describe, expect, test, vi } from 'vitest';

import { createNextTimestamp, normalizeTimestamp } from './timestamp';

afterEach(() => void vi.restoreAllMocks());

describe('normalizeTimestamp', () => {
  test.each([
    ['2025-01-05T10:00:00Z', '2025-01-05T10:00:00.000Z'],
    ['2025-01-05T12:00:00+02:00', '2025-01-05T10:00:00.000Z'],
    ['2025-01-05T15:30:00+0530', '2025-01-05T10:00:00.000Z'],
    ['2025-01-05 07:00:00-03', '2025-01-05T10:00:00.000Z'],
    ['2025-01-05t10:00:00z', '2025-01-05T10:00:00.000Z'],
    ['2025-01-05', '2025-01-05T00:00:00.000Z'],
    ['2025-01-05T10:00', '2025-01-05T10:00:00.000Z'],
    ['2025-01-05T10:00:00.123456Z', '2025-01-05T10:00:00.123Z'],
    ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'],
    ['9999-12-31T23:59:59.999Z', '9000-01-01T00:00:00.000Z'],
    ['+010000-01-01T00:00:00Z', '9000-01-01T00:00:00.000Z'],
  ])('%j becomes %s', (text, expected) => {
    expect(normalizeTimestamp(text)).toBe(expected);
  });

  test.each(['2025-13-45T10:00:00Z', '5 January 2025', ''])('%j is not a timestamp', (text) => {
    expect(normalizeTimestamp(text)).toBeNull();
  });

  test.each([
    '2025-13-05T10:00:00Z',
    '2025-01-32T10:00:00Z',
    '2025-01-05T25:00:00Z',
    '2025-01-05T10:60:00Z',
    '2025-01-05T10:00:60Z',
  ])('%j is rejected even if Date.parse accepts it, as on Hermes', (text) => {
    vi.spyOn(Date, 'parse').mockReturnValue(0);

    expect(normalizeTimestamp(text)).toBeNull();
  });
});

describe('createNextTimestamp', () => {
  const now = Date.parse('2027-03-01T20:00:00.000Z');

  test('returns the current time when it is later', () => {
    expect(createNextTimestamp(now, '2027-01-01T00:00:00.000Z')).toBe('2027-03-01T20:00:00.000Z');
  });

  test('adds one millisecond when the clock is behind', () => {
    expect(createNextTimestamp(now, '2030-01-01T00:00:00.000Z')).toBe('2030-01-01T00:00:00.001Z');
  });

  test('an edit beats a clamped far-future timestamp, also after normalization', () => {
    const previous = normalizeTimestamp('9999-12-31T23:59:59.999Z');

    expect(normalizeTimestamp(createNextTimestamp(now, previous))).toBe('9000-01-01T00:00:00.001Z');
  });
});
