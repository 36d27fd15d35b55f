import AxeBuilder from '@axe-core/playwright';

import { findLayoutFaults } from './findLayoutFaults';
import { applyFontScale } from './fontScale';
import { findUntranslatedWords } from './language';
import { USER_TEXTS } from './userData';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function findFaults(page, { language = 'en', fontScale = 1 } = {}) {
  await page.evaluate(applyFontScale, fontScale);
  const faults = await Promise.all([
    page.evaluate(findLayoutFaults, { userTexts: USER_TEXTS }),
    findUntranslatedWords(page, language),
  ]);
  return faults.flat();
}

export async function findAxeViolations(page) {
  // The app has no frames, so axe does not need the extra page that its default mode opens.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
