import { loadSetlist, openApp } from '../support/app';
import { pressControls } from './actions';
import { test } from './test';
import { createSetlist, FULL_SETLIST, TYPICAL_SONG } from './userData';

test('audio that fails to start', async ({ page, checkState }) => {
  await openApp(page);
  await loadSetlist(page, FULL_SETLIST);
  await page.evaluate(() => {
    AudioContext.prototype.resume = () => Promise.reject(new Error('No audio output'));
  });
  await pressControls(page, 'stage-play');
  await checkState('stage-stop-notice');
  await pressControls(page, 'open-focus');
  await checkState('focus-stop-notice');
  await pressControls(page, 'focus-close', 'open-pattern', 'pattern-play');
  await checkState('pattern-stop-notice');
  await pressControls(page, 'header-back', 'open-setlists', 'setlist-row', 'add-song', 'song-play');
  await checkState('song-stop-notice');
  await pressControls(page, 'song-cancel', 'setlist-missing-tempos');
  await page.getByTestId('tempos-bpm').fill('288');
  await pressControls(page, 'tempos-preview');
  await checkState('tempos-stop-notice');
});

test.describe(() => {
  // Only a phone reports a lost output or an interruption, so this exposes the session's listener.
  test.use({
    bundleEdits: {
      'subscribe:()=>()=>{}': 'subscribe:(listener)=>{window.emitAudioLoss=listener}',
    },
  });

  for (const reason of ['interruption', 'outputLost']) {
    test(`playback stopped by ${reason}`, async ({ page, checkState }) => {
      await openApp(page);
      await loadSetlist(page, createSetlist(TYPICAL_SONG));
      await pressControls(page, 'stage-play');
      await page.evaluate((value) => window.emitAudioLoss(value), reason);
      await checkState('stage-stop-notice');
      await pressControls(page, 'open-focus', 'focus-lock');
      await checkState('focus-stop-notice');
    });
  }
});

test('a failed save', async ({ page, checkState }) => {
  await openApp(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Write failed');
    };
  });
  await loadSetlist(page, FULL_SETLIST);
  await checkState('storage-save-failed');
  await pressControls(page, 'open-setlists', 'setlist-row');
  await checkState('storage-save-failed');
});

test('an unreadable setlist', async ({ page, checkState }) => {
  await page.addInitScript(() => localStorage.setItem('setlist:corrupt', '{'));
  await openApp(page);
  await checkState('storage-unreadable');
  await pressControls(page, 'open-setlists');
  await checkState('storage-unreadable');
  await pressControls(page, 'header-back', 'open-settings');
  await checkState('storage-unreadable');
});
