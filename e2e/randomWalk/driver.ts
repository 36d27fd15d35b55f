import { getVisible } from '../support/app';

/** Longer than the interval within which the app takes a repeated key for a bouncing pedal. */
const KEY_INTERVAL_MS = 300;

/** Performs input on the page and logs each action. */
export function createDriver(page, hasTouch) {
  const actionLog = [];
  const keyTimestampsMs = new Map();

  /** A string is a test ID that must match exactly one visible element. */
  const locate = (target) => (typeof target === 'string' ? getVisible(page, target) : target);

  return {
    actionLog,
    locate,

    async press(target) {
      actionLog.push(`press ${target}`);
      await (hasTouch ? locate(target).tap() : locate(target).click());
    },

    async fill(testId, value) {
      actionLog.push(`fill ${testId} with ${JSON.stringify(value)}`);
      await locate(testId).fill(String(value));
    },

    async pressPedal(key) {
      actionLog.push(`pedal ${key}`);
      const remainingMs = (keyTimestampsMs.get(key) ?? 0) + KEY_INTERVAL_MS - Date.now();
      if (remainingMs > 0) await page.waitForTimeout(remainingMs);
      await page.keyboard.press(key);
      keyTimestampsMs.set(key, Date.now());
    },

    async dragRow(fromIndex, toIndex, steps) {
      actionLog.push(`drag row ${fromIndex} to ${toIndex} in ${steps} events`);
      const handles = locate('song-drag-handle');
      await handles.nth(fromIndex).hover();
      const { x, y, width, height } = await handles.nth(toIndex).boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2, y + height / 2, { steps });
      await page.mouse.up();
    },

    async perform(description, action) {
      actionLog.push(description);
      await action();
    },
  };
}
