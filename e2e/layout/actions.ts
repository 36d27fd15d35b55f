import { getVisible } from '../support/app';

/** Presses the first visible match of each test id, in order. */
export async function pressControls(page, ...testIds) {
  for (const testId of testIds) await getVisible(page, testId).first().click();
}
