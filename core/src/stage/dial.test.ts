import { expect, test } from 'vitest';

import { createDialTracker } from './dial';

function getPoint(degrees, radius = 80) {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

function countDetents(points) {
  const trackPointer = createDialTracker();
  return points.reduce((total, [x, y]) => total + trackPointer(x, y), 0);
}

test.each([
  ['a touch without movement passes no detent', [45], 0],
  ['a clockwise quarter turn passes 15 detents', [0, 91], 15],
  ['an anticlockwise quarter turn passes -15 detents', [0, -91], -15],
  ['movements smaller than a detent accumulate', [0, 2, 4, 7], 1],
  ['jitter around a detent does not reverse it', [0, 6.5, 5.5, 6.5, 5.5], 1],
  ['two full turns pass 120 detents', [0, 120, 240, 360, 480, 600, 721], 120],
])('%s', (_name, angles, expectedCount) => {
  expect(countDetents(angles.map((degrees) => getPoint(degrees)))).toBe(expectedCount);
});

test('a drag through the centre passes no detent', () => {
  expect(countDetents([getPoint(0), getPoint(80, 5), getPoint(170)])).toBe(0);
});
