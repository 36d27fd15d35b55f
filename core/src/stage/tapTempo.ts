import { clampBpm } from '../rhythm/tempo';

const MAX_INTERVAL_COUNT = 4;
const RESET_GAP_MS = 2000;

/** Records a tap and returns the tempo, or `null` for the first tap of a sequence. */
export type RecordTap = (timestampMs: number) => number | null;

export function createTapRecorder(): RecordTap {
  let timestampsMs: number[] = [];

  return (timestampMs) => {
    const gapMs = timestampMs - (timestampsMs.at(-1) ?? -Infinity);
    // A negative gap means that the event came from another clock, such as a key after a touch.
    const isSameSequence = gapMs >= 0 && gapMs <= RESET_GAP_MS;
    const earlierTimestampsMs = isSameSequence ? timestampsMs.slice(-MAX_INTERVAL_COUNT) : [];
    timestampsMs = [...earlierTimestampsMs, timestampMs];

    const [firstTimestampMs] = earlierTimestampsMs;
    if (firstTimestampMs === undefined) return null;
    const meanIntervalMs = (timestampMs - firstTimestampMs) / earlierTimestampsMs.length;
    return clampBpm(60_000 / meanIntervalMs);
  };
}
