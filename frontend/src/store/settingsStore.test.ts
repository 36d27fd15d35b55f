import { DEFAULT_SETTINGS } from '@steady-set/core/settings/settings';
import { expect, test, vi } from 'vitest';

import { createFakeServices } from '../../test/fakes/services';
import { createFakeStorage } from '../../test/fakes/storage';
import { createSettingsStore } from './settingsStore';
import { createStorageStore } from './storage/storageStore';

async function loadSettings(deviceStorage) {
  const storage = createStorageStore(createFakeServices({ storage: deviceStorage }));
  const store = createSettingsStore({ storage });
  await store.getState().load();
  return {
    getSettings: () => store.getState().settings,
    async saveSettings(patch) {
      store.getState().updateSettings(patch);
      await storage.getState().flushWrites();
    },
  };
}

test('settings survive a relaunch', async () => {
  const deviceStorage = createFakeStorage();
  await (await loadSettings(deviceStorage)).saveSettings({ flash: 'low' });
  const { getSettings } = await loadSettings(deviceStorage);
  expect(getSettings()).toEqual({ ...DEFAULT_SETTINGS, flash: 'low' });
});

test('format version 1 opens', async () => {
  const settings = {
    language: 'it',
    flash: 'off',
    keepAwake: false,
    channelRouting: 'clickLeft',
    visualDelayMs: 180,
    hapticBeat: true,
    keyBindings: { Enter: 'stopOrAdvance' },
  };
  const items = new Map([['settings', JSON.stringify({ version: 1, settings })]]);
  const { getSettings } = await loadSettings(createFakeStorage(items));
  expect(getSettings()).toEqual(settings);
});

test('settings in a newer format are not overwritten', async () => {
  const storedText = JSON.stringify({ version: 2, settings: {} });
  const items = new Map([['settings', storedText]]);
  await (await loadSettings(createFakeStorage(items))).saveSettings({ flash: 'low' });
  expect(items.get('settings')).toBe(storedText);
});

test('a change in one browser tab reaches the other', async () => {
  const deviceStorage = createFakeStorage();
  const firstTab = await loadSettings(deviceStorage);
  const secondTab = await loadSettings(deviceStorage.openTab());
  await firstTab.saveSettings({ language: 'fr' });
  await vi.waitFor(() => expect(secondTab.getSettings().language).toBe('fr'));
});
