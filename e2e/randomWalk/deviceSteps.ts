// Steps outside any one screen: navigation, rotation, reloads, and storage and network failures.
import { waitForRecorder } from '../support/audioRecorder';
import { expect } from '../support/test';
import { hasUnstoredEdits } from './checks';
import { goBack, isOnScreen } from './inputs';

/** Runs in the page. */
function failStorageWrites() {
  const { setItem, removeItem } = Storage.prototype;
  const failWrite = () => {
    throw new DOMException('The test has disabled writes', 'QuotaExceededError');
  };
  Object.assign(Storage.prototype, { setItem: failWrite, removeItem: failWrite });
  window.restoreStorageWrites = () => Object.assign(Storage.prototype, { setItem, removeItem });
}

async function loadPage(walk, description, load) {
  await walk.driver.perform(description, load);
  await waitForRecorder(walk.page);
  Object.assign(walk.model, { isPlaying: false, isSheetOpen: false });
  walk.silence = null;
}

export const DEVICE_STEPS = {
  goBack: {
    weight: 5,
    isEnabled: ({ model }) => model.screens.length > 1,
    async run(walk) {
      const { name } = walk.model.screens.pop();
      await goBack(walk, name === 'focus' ? 'focus-close' : 'header-back');
    },
  },

  rotate: {
    weight: 1,
    isEnabled: ({ model }) => !model.isSheetOpen,
    async run(walk) {
      const { width, height } = walk.page.viewportSize();
      await walk.driver.perform('rotate', () =>
        walk.page.setViewportSize({ width: height, height: width }),
      );
      walk.isRotated = !walk.isRotated;
    },
  },

  reload: {
    weight: 2,
    isEnabled: ({ model }) => !model.isStorageFailing,
    async run(walk) {
      const { page, model, random } = walk;
      const isRelaunch = random.nextBoolean(0.5);
      if (isRelaunch) await loadPage(walk, 'relaunch', () => page.goto('/'));
      else await loadPage(walk, 'reload', () => page.reload());
      // A screen that is opened by its URL has only Stage beneath it, unlike the browser's history.
      model.screens.splice(1, model.screens.length - (isRelaunch ? 1 : 2));
      walk.hasHistory = model.screens.length === 1;
    },
  },

  cancelReloadWithUnstoredEdits: {
    weight: 3,
    isEnabled: hasUnstoredEdits,
    run: ({ page, driver }) =>
      driver.perform('reload and cancel', () =>
        Promise.all([
          page.waitForEvent('dialog').then((dialog) => dialog.dismiss()),
          page.evaluate(() => location.reload()),
        ]),
      ),
  },

  failStorage: {
    weight: 1,
    isEnabled: ({ model }) => !model.isStorageFailing,
    async run({ page, model, driver }) {
      await driver.perform('fail storage', () => page.evaluate(failStorageWrites));
      model.isStorageFailing = true;
    },
  },

  restoreStorage: {
    weight: 4,
    isEnabled: (walk) => walk.model.isStorageFailing && isOnScreen('stage', 'focus')(walk),
    async run({ page, model, driver }) {
      await driver.perform('restore storage', () =>
        page.evaluate(() => void window.restoreStorageWrites()),
      );
      model.isStorageFailing = false;
      // Any write retries the failed ones, which skips the backoff delay.
      const bpmDelta = model.workingSong.bpm < 300 ? 1 : -1;
      await driver.pressPedal(bpmDelta > 0 ? 'ArrowUp' : 'ArrowDown');
      model.workingSong.bpm += bpmDelta;
    },
  },

  changeNetwork: {
    weight: 2,
    isEnabled: () => true,
    async run({ network, driver, random }) {
      const state = random.pickWeighted({ online: 2, offline: 1, losingReplies: 1 });
      await driver.perform(`network ${state}`, () => (network.state = state));
    },
  },

  syncNow: {
    weight: 2,
    isEnabled: isOnScreen('stage'),
    async run(walk) {
      const { model, network, driver } = walk;
      for (const testId of ['open-settings', 'open-account', 'account-sync-now'])
        await driver.press(testId);
      model.isSheetOpen = false;
      if (network.state !== 'online')
        await expect(driver.locate('account-error')).toContainText('No connection, try later');
      await goBack(walk);
      await expect(driver.locate('settings-screen')).toBeVisible();
      await goBack(walk);
    },
  },
};
