import { expect, test } from 'vitest';

import { resolveLanguage } from './language';

test('a chosen language overrides the system', () => {
  expect(resolveLanguage('fr', ['it'])).toBe('fr');
});

test('the system option takes the first supported system language', () => {
  expect(resolveLanguage('system', ['ca', null, 'es', 'en'])).toBe('es');
});

test('the system option falls back to English', () => {
  expect(resolveLanguage('system', ['de'])).toBe('en');
});
