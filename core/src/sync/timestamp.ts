import type { Timestamp } from '../setlist/records';

export const MIN_TIMESTAMP: Timestamp = new Date(0).toISOString();

// The bounds are constants, not relative to a clock, so that every device and the server clamp
// alike. Times from OVERFLOW_TIME on become FAR_FUTURE_TIME, which a later edit can still exceed.
const FAR_FUTURE_TIME = Date.UTC(9000, 0, 1);
const OVERFLOW_TIME = Date.UTC(9500, 0, 1);

// The date and time patterns check ranges, because Hermes's Date.parse accepts a month 13.
const ISO_DATE = /(?:\d{4}|[+-]\d{6})-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/;
const ISO_TIME = /(?:[01]\d|2[0-4]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?/;
const ISO_OFFSET = /Z|([+-]\d\d)(?::?(\d\d))?/;
/** Captures the date, the time, and the offset's hours and minutes. */
const ISO_DATE_TIME = new RegExp(
  `^(${ISO_DATE.source})(?:[T ](${ISO_TIME.source})(?:${ISO_OFFSET.source})?)?$`,
  'i',
);

/** Results have one length, so comparing them as strings compares the instants. */
export function formatTimestamp(time: number): Timestamp {
  if (Number.isNaN(time) || time < 0) return MIN_TIMESTAMP;
  return new Date(time >= OVERFLOW_TIME ? FAR_FUTURE_TIME : time).toISOString();
}

/** Text without an offset is UTC. Returns `null` if `text` is not an ISO 8601 time. */
export function normalizeTimestamp(text: string): Timestamp | null {
  const match = ISO_DATE_TIME.exec(text);
  if (!match) return null;
  const [, date, timeOfDay = '00:00', offsetHours = '+00', offsetMinutes = '00'] = match;
  // Date.parse is engine-specific for every other format.
  const time = Date.parse(`${date}T${timeOfDay}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(time) ? null : formatTimestamp(time);
}

/** Returns `max(now, previous + 1 ms)`, so that an edit wins even if the clock is behind. */
export function createNextTimestamp(now: number, previous: Timestamp = MIN_TIMESTAMP): Timestamp {
  return formatTimestamp(Math.max(Date.parse(formatTimestamp(now)), Date.parse(previous) + 1));
}
