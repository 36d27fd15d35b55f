import { getVisible } from '../support/app';

/** Presses the first visible match of each test id, in order. */
export async function pressControls(page, ...testIds) {
  for (const testId of testIds) await getVisible(page, testId).first().click();
}

/** Keeps a state that a timeout of over a second would end, such as a toast. */
export function dropLongTimeouts(page) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (handler, delayMs) => (delayMs > 1000 ? 0 : setTimeout(handler, delayMs));
  });
}
