import { expect, test } from 'vitest';

import { DEFAULT_SETTINGS, settingsSchema } from './settings';

test('by default the screen stays on and the optional features are off', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    language: 'system',
    flash: 'high',
    keepAwake: true,
    channelRouting: 'mixed',
    visualDelayMs: 0,
    hapticBeat: false,
  });
});

test('an invalid field takes its default and the other fields are kept', () => {
  const settings = settingsSchema.parse({ language: 'it', visualDelayMs: 9000 });
  expect(settings).toEqual({ ...DEFAULT_SETTINGS, language: 'it' });
});
