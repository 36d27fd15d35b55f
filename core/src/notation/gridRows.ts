import {
  containsStep,
  getStepGroups,
  getWrittenBeats,
  type GroupedMeter,
  type StepRange,
} from '../rhythm/stepGroups';

/** Merges consecutive ranges while the result has at most `maxStepCount` steps. */
function mergeRanges(ranges: readonly StepRange[], maxStepCount: number): StepRange[] {
  const mergedRanges: StepRange[] = [];
  for (const range of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && lastRange.stepCount + range.stepCount <= maxStepCount) {
      lastRange.stepCount += range.stepCount;
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

function wrapGroups(meter: GroupedMeter, columnCount: number): StepRange[] {
  const groups = getStepGroups(meter);
  if (groups.every((group) => group.stepCount <= columnCount)) {
    return mergeRanges(groups, columnCount);
  }
  const beats = getWrittenBeats(meter);
  return groups.flatMap((group) => {
    const groupBeats = beats.filter((beat) => containsStep(group, beat.startStep));
    return mergeRanges(groupBeats, columnCount);
  });
}

/**
 * Splits a bar into the fewest rows of at most `maxColumnCount` steps, as evenly as possible.
 * Rows break between groups, or between the beats of a group that is too long for one row.
 */
export function getGridRows(meter: GroupedMeter, maxColumnCount: number): StepRange[] {
  const widestRows = wrapGroups(meter, maxColumnCount);
  for (let columnCount = 1; columnCount < maxColumnCount; columnCount++) {
    const rows = wrapGroups(meter, columnCount);
    if (rows.length === widestRows.length) return rows;
  }
  return widestRows;
}
