import path from 'node:path';

import loadConfig from 'tailwindcss/loadConfig';
import resolveConfig from 'tailwindcss/resolveConfig';
import { expect, test, vi } from 'vitest';

import { COLORS } from './tokens';

// NativeWind selects its phone preset by this variable. That preset has names that the web's lacks.
vi.stubEnv('NATIVEWIND_OS', 'ios');
const { theme } = resolveConfig(loadConfig(path.resolve(__dirname, '../../tailwind.config.js')));

test.each(['borderWidth', 'fontSize'])('no colour class also sets %s on a phone', (property) => {
  expect(Object.keys(COLORS).filter((name) => name in theme[property])).toEqual([]);
});
