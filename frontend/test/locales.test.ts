import { LANGUAGES } from '@steady-set/core/settings/language';
import { expect, test } from 'vitest';

import { createI18n } from '../src/services/i18n';

const i18n = createI18n();

/** Replaces each string in `resource` with the set of its placeholder names. */
function extractPlaceholders(resource) {
  if (typeof resource === 'string') return new Set(resource.match(/(?<=\{\{)\w+/g));
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

function getPlaceholdersByKey(language) {
  return extractPlaceholders(i18n.getDataByLanguage(language).translation);
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has the same keys and placeholders as English',
  (language) => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  },
);
