export const DETENTS_PER_TURN = 60;
export const DEGREES_PER_DETENT = 360 / DETENTS_PER_TURN;

// Near the centre a tiny movement sweeps a large angle.
const DEAD_ZONE_RADIUS = 24;

/** Takes the pointer's offset from the centre and returns the detents passed, clockwise positive. */
export type TrackPointer = (x: number, y: number) => number;

/** Tracks one drag. The y axis points down, as on screen. */
export function createDialTracker(): TrackPointer {
  let previousAngle: number | null = null;
  let remainderDegrees = 0;

  return (x, y) => {
    if (Math.hypot(x, y) < DEAD_ZONE_RADIUS) {
      previousAngle = null;
      return 0;
    }
    const angle = (Math.atan2(y, x) * 180) / Math.PI;
    const shortestRotation = ((angle - (previousAngle ?? angle) + 540) % 360) - 180;
    previousAngle = angle;
    remainderDegrees += shortestRotation;
    const detentCount = Math.trunc(remainderDegrees / DEGREES_PER_DETENT);
    remainderDegrees -= detentCount * DEGREES_PER_DETENT;
    return detentCount;
  };
}
