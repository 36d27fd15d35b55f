import { getVisible } from '../support/app';
import { test as base, expect } from '../support/test';
import { pressControls } from './actions';
import { findAxeViolations, findFaults } from './checks';
import { createDeviceEmulator, DEVICE_NAMES } from './devices';
import { FONT_SCALE_EDIT } from './fontScale';
import { LANGUAGES, setSystemLanguage } from './language';

const FONT_SCALES = [2, 1];
const AXE_DEVICE_NAMES = ['phone', 'tablet'];

// Every pair of device and language takes too long for each run. `ALL_LANGUAGES=1` checks them all.
const DEVICE_LANGUAGES = {
  tablet: ['fr'],
  portraitTablet: ['it'],
  landscapePhone: ['es'],
  smallPhone: ['es', 'it', 'fr'],
  phone: ['en'],
};

function listLanguages(deviceName) {
  return process.env.ALL_LANGUAGES ? LANGUAGES : DEVICE_LANGUAGES[deviceName];
}

/** Polls, because a sheet may still be sliding in or a list measuring its rows. */
function expectNone(findItems, message) {
  return expect.poll(findItems, { message, intervals: [50, 100, 250] }).toEqual([]);
}

async function checkDevice(page, deviceName, languages = listLanguages(deviceName)) {
  for (const language of languages) {
    await setSystemLanguage(page, language);
    for (const fontScale of FONT_SCALES) {
      await expectNone(
        () => findFaults(page, { language, fontScale }),
        `Layout faults on ${deviceName} in ${language} at font scale ${fontScale}`,
      );
    }
  }
  if (AXE_DEVICE_NAMES.includes(deviceName))
    await expectNone(() => findAxeViolations(page), `Axe violations on ${deviceName}`);
}

export const test = base.extend({
  /** Maps text in the served bundle to its replacement. */
  bundleEdits: [{}, { option: true }],

  page: async ({ page, bundleEdits }, provide) => {
    await page.route('**/index-*.js', async (route) => {
      const response = await route.fetch();
      let body = await response.text();
      for (const [text, replacement] of [FONT_SCALE_EDIT, ...Object.entries(bundleEdits)]) {
        body = body.replaceAll(text, replacement);
      }
      await route.fulfill({ response, body });
    });
    await provide(page);
  },

  /**
   * Checks the state that shows `testId` on each device, and ends on the phone in English.
   * `openWith` lists the controls that lead to the state, since a change of layout can close it.
   */
  checkState: async ({ page }, provide) => {
    base.slow(Boolean(process.env.ALL_LANGUAGES));
    const emulateDevice = await createDeviceEmulator(page);
    await provide(async (testId, { deviceNames = DEVICE_NAMES, languages, openWith = [] } = {}) => {
      const marker = getVisible(page, testId).first();
      for (const deviceName of deviceNames) {
        await emulateDevice(deviceName);
        if (await marker.isHidden()) await pressControls(page, ...openWith);
        await marker.waitFor();
        await checkDevice(page, deviceName, languages);
        await expect(marker, `The state closed during the checks on ${deviceName}`).toBeVisible();
      }
    });
  },
});
