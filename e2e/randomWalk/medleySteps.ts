// Segues, count-ins and vamps make Stage's state depend on timing, so the model cannot follow it.
// This step deletes the setlist at the end instead, after which the app must be silent.
import { createSetlistFile, pickFiles } from '../support/app';
import { isOnScreen } from './inputs';
import { selectMenuAction } from './setlistSteps';

const INPUT_COUNT = 16;
const PEDAL_KEYS = ['PageDown', 'ArrowRight', 'PageUp', 'ArrowDown', 'r', 'v'];
const BUTTON_TEST_IDS = ['stage-play', 'stage-tap', 'stage-subdivision-1', 'stage-subdivision-2'];
const PATTERN = { stepsPerBar: 16, hihat: Array(16).fill(true) };
const SONGS = [
  { countInBars: 1, drumBars: 2 },
  {
    sections: [
      { bars: 1, vamp: true },
      { bars: 1, bpm: 210, signature: '7/8' },
    ],
  },
  { clickBars: 1, swing: 67, subdivision: 2 },
  { sections: [{ bars: 1, signature: '2/4' }], stopAfterSections: true },
].map((song, index) => ({
  name: `Part ${index}`,
  bpm: 300,
  segue: true,
  pattern: PATTERN,
  ...song,
}));

export const MEDLEY_STEPS = {
  playMedley: {
    weight: 1,
    isEnabled: isOnScreen('setlists'),
    async run(walk) {
      const { page, model, driver, random } = walk;
      const medley = { name: model.createName('Medley'), songs: SONGS };
      await driver.perform('pick a file', () => pickFiles(page, createSetlistFile(medley)));
      await driver.press('import-confirm');
      await driver.press(driver.locate('song-row').first());
      await driver.press('stage-play');

      for (let inputCount = 0; inputCount < INPUT_COUNT; inputCount++) {
        if (random.nextBoolean(0.5)) await driver.pressPedal(random.pickItem(PEDAL_KEYS));
        else await driver.press(random.pickItem(BUTTON_TEST_IDS));
      }

      await driver.press('open-setlists');
      await selectMenuAction(walk, medley, 'setlist-delete');
      await driver.press('dialog-confirm');
      model.activateSetlist(null);
      model.loadSong(null);
      walk.silence = null;
    },
  },
};
