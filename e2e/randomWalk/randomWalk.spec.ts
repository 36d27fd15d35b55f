// For a longer run: WALK_SEEDS=3,4,5 WALK_ACTION_COUNT=5000 npx playwright test randomWalk
import { createRandom } from '../../core/test/random';
import { openApp } from '../support/app';
import { installAudioRecorder, recordFor, waitForRecorder } from '../support/audioRecorder';
import { VIEWPORTS } from '../support/browser';
import { closeAccount, openAccount, waitForSync } from '../support/syncServer';
import { expect, test } from '../support/test';
import { checkState, readStoredLibrary } from './checks';
import { DEVICE_STEPS } from './deviceSteps';
import { createDriver } from './driver';
import { MEDLEY_STEPS } from './medleySteps';
import { createModel } from './model';
import { createNetwork } from './network';
import { SETLIST_STEPS } from './setlistSteps';
import { SONG_STEPS } from './songSteps';
import { STAGE_STEPS } from './stageSteps';

/** An odd seed uses a phone and touch; an even one uses a tablet and a mouse. */
const SEEDS = (process.env.WALK_SEEDS ?? '1,2').split(',').map(Number);
const ACTION_COUNT = Number(process.env.WALK_ACTION_COUNT ?? 750);
const TIMEOUT_PER_ACTION_MS = 1000;
const REPORTED_ACTION_COUNT = 25;
const ANIMATION_PLAYBACK_RATE = 20;
/** Longer than a beat at 20 BPM. */
const FINAL_SILENCE_SECONDS = 4;
const EMAIL = 'drummer@example.com';

/** Each step is `{ weight, isEnabled(walk), run(walk) }`. `run` acts and updates the model. */
const STEPS = { ...STAGE_STEPS, ...SONG_STEPS, ...SETLIST_STEPS, ...MEDLEY_STEPS, ...DEVICE_STEPS };

async function openSignedInApp(page, network) {
  // Dialogs would otherwise spend most of the walk fading.
  const session = await page.context().newCDPSession(page);
  await session.send('Animation.enable');
  await session.send('Animation.setPlaybackRate', { playbackRate: ANIMATION_PLAYBACK_RATE });
  await network.connectPage(page);
  await installAudioRecorder(page);
  await openApp(page);
  await waitForRecorder(page);

  network.skipResendInterval();
  await openAccount(page);
  await page.getByTestId('account-email').fill(EMAIL);
  await page.getByTestId('account-send-code').click();
  await page.getByTestId('account-code').waitFor();
  await page.getByTestId('account-code').fill(network.getLastCode(EMAIL));
  await page.getByTestId('account-verify').click();
  await waitForSync(page);
  await closeAccount(page);
}

async function runStep(walk, stepName) {
  const { actionLog } = walk.driver;
  try {
    await STEPS[stepName].run(walk);
    await checkState(walk);
  } catch (cause) {
    const actions = actionLog.slice(-REPORTED_ACTION_COUNT).join('\n');
    throw new Error(`${stepName} failed at action ${actionLog.length}:\n${actions}`, { cause });
  }
}

function pickStepName(walk) {
  const enabledSteps = Object.entries(STEPS).filter(([, step]) => step.isEnabled(walk));
  return walk.random.pickWeighted(
    Object.fromEntries(enabledSteps.map(([name, { weight }]) => [name, weight])),
  );
}

/** Ends every failure, stops the click and uploads what is left. */
async function finishWalk(walk) {
  const { page, model, network } = walk;
  while (model.screens.length > 1) await runStep(walk, 'goBack');
  if (model.isStorageFailing) await runStep(walk, 'restoreStorage');
  if (model.isPlaying) await runStep(walk, 'togglePlayback');
  await recordFor(page, FINAL_SILENCE_SECONDS);
  await checkState(walk);
  network.state = 'online';
  await openAccount(page);
  await page.getByTestId('account-sync-now').click();
  await waitForSync(page);
}

test.use({ expectedConsoleError: /net::ERR_(INTERNET_DISCONNECTED|CONNECTION_RESET)/ });

for (const seed of SEEDS) {
  const isTablet = seed % 2 === 0;

  test.describe(`seed ${seed} on a ${isTablet ? 'tablet' : 'phone'}`, () => {
    test.use({ viewport: isTablet ? VIEWPORTS.tablet : VIEWPORTS.phone, hasTouch: !isTablet });

    test(`${ACTION_COUNT} random actions keep screen, sound and storage consistent`, async ({
      page,
      secondPage,
      webUrl,
      hasTouch,
    }) => {
      test.setTimeout(test.info().timeout + ACTION_COUNT * TIMEOUT_PER_ACTION_MS);
      const walk = {
        page,
        isTablet,
        model: createModel(),
        random: createRandom(seed),
        driver: createDriver(page, hasTouch),
        network: await createNetwork(webUrl),
        isRotated: false,
        /** Whether the browser's history matches the navigation stack. */
        hasHistory: true,
        /** The audio-clock range, `{ startTime, endTime }`, in which the app has been stopped. */
        silence: null,
      };
      await openSignedInApp(page, walk.network);

      while (walk.driver.actionLog.length < ACTION_COUNT) await runStep(walk, pickStepName(walk));
      await finishWalk(walk);

      await openSignedInApp(secondPage, walk.network);
      expect(await readStoredLibrary(secondPage)).toEqual(walk.model.storedLibrary);
    });
  });
}
