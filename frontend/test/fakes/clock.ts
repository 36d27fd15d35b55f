export function createFakeClock(startTime = Date.parse('2027-03-01T20:00:00Z')) {
  let currentTime = startTime;
  return {
    now: () => currentTime,
    advance(durationMs) {
      currentTime += durationMs;
    },
  };
}

/** Returns sequential UUIDs. Generators with different `prefix` values never collide. */
export function createIdGenerator(prefix = 0) {
  let idCount = 0;
  const formatHex = (value, length) => value.toString(16).padStart(length, '0');
  return () => `${formatHex(prefix, 8)}-0000-4000-8000-${formatHex(++idCount, 12)}`;
}
