// Inputs that several steps share.

const STEP_COUNTS = { '2/4': 8, '3/4': 12, '4/4': 16, '5/4': 20, '6/8': 12, '7/8': 14 };
const SIGNATURES = Object.keys(STEP_COUNTS);
const NOTES = ['', 'Brushes', 'Count four\nStop on the "and"', '=1+1 <b>🥁</b>'];

/** Few enough that every row is in view on a phone in portrait. */
export const MAX_SONG_COUNT = 8;

export const pickBpm = ({ random }) => 20 + random.nextInteger(281);
export const pickNotes = ({ random }) => random.pickItem(NOTES);
export const pickSignature = ({ random }) => random.pickItem(SIGNATURES);

/** Returns a step's `isEnabled` condition. */
export function isOnScreen(...screenNames) {
  return ({ model }) => screenNames.includes(model.getScreen().name);
}

/** Selects a signature other than that of `song`, and returns it. */
export async function changeSignature({ driver, random }, testIdPrefix, song) {
  const signature = random.pickItem(SIGNATURES.filter((other) => other !== song.signature));
  await driver.press(`${testIdPrefix}-signature-${signature}`);
  const isPatternResized = STEP_COUNTS[signature] !== STEP_COUNTS[song.signature];
  if (song.hasKick && isPatternResized) await driver.press('dialog-confirm');
  return signature;
}

/** Leaves the screen by its own button or by the browser's. */
export async function goBack({ page, driver, random, hasHistory }, testId = 'header-back') {
  if (hasHistory && random.nextBoolean(0.3))
    await driver.perform('browser back', () => page.evaluate(() => history.back()));
  else await driver.press(testId);
}
