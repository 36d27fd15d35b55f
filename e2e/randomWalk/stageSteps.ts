// Steps on Stage, in Focus and in the Pattern editor.
import { checkState } from './checks';
import { changeSignature, goBack, isOnScreen, MAX_SONG_COUNT } from './inputs';

const isOnStage = isOnScreen('stage');
const hasStageControls = (walk) => isOnStage(walk) && !walk.model.isSheetOpen;
const hasTransport = (walk) => hasStageControls(walk) || isOnScreen('focus')(walk);
const clampBpm = (bpm) => Math.min(300, Math.max(20, bpm));

async function pressButtonOrPedal({ model, driver, random }, buttonName, key) {
  if (random.nextBoolean(0.3)) await driver.pressPedal(key);
  else await driver.press(`${model.getScreen().name}-${buttonName}`);
}

function createOpenScreenStep(name, weight) {
  return {
    weight,
    isEnabled: isOnStage,
    async run({ model, driver }) {
      await driver.press(`open-${name}`);
      model.screens.push({ name });
      model.isSheetOpen = false;
    },
  };
}

export const STAGE_STEPS = {
  openFocus: createOpenScreenStep('focus', 3),
  openSetlists: createOpenScreenStep('setlists', 6),

  togglePlayback: {
    weight: 12,
    isEnabled: isOnScreen('stage', 'focus'),
    async run(walk) {
      await pressButtonOrPedal(walk, walk.model.isSheetOpen ? 'sheet-play' : 'play', 'Space');
      walk.model.isPlaying = !walk.model.isPlaying;
    },
  },

  goToNextSong: {
    weight: 10,
    isEnabled: (walk) => hasTransport(walk) && walk.model.getAdjacentSong(1),
    async run(walk) {
      await pressButtonOrPedal(walk, 'next', 'PageDown');
      walk.model.selectSong(walk.model.activeSetlist, walk.model.getAdjacentSong(1));
    },
  },

  goToPreviousSong: {
    weight: 2,
    isEnabled: hasTransport,
    async run({ model, driver }) {
      await driver.pressPedal('ArrowLeft');
      const song = model.getAdjacentSong(-1);
      if (song) model.selectSong(model.activeSetlist, song);
    },
  },

  tapFocusScreen: {
    weight: 3,
    isEnabled: isOnScreen('focus'),
    async run({ model, driver }) {
      await driver.press('focus-bpm');
      const song = model.getAdjacentSong(1);
      if (song) model.selectSong(model.activeSetlist, song);
    },
  },

  playCalledSong: {
    weight: 1,
    isEnabled: (walk) => hasTransport(walk) && walk.model.loadedSong,
    async run(walk) {
      const { model, driver, random } = walk;
      const song = random.pickItem(model.setlists.flatMap(({ songs }) => songs));
      await pressButtonOrPedal(walk, 'find-song', 'f');
      await driver.fill('song-search', song.name.replace('é', 'E'));
      await driver.press(driver.locate('song-search-result').filter({ hasText: song.name }));
      model.loadSong(song);
      await checkState(walk);
      await STAGE_STEPS.togglePlayback.run(walk);
      await checkState(walk);
      await driver.pressPedal('PageUp');
      model.loadSong(model.activeSetlist.activeSong);
    },
  },

  typeTempo: {
    weight: 3,
    isEnabled: hasStageControls,
    async run({ page, model, driver, random }) {
      const bpm = random.nextInteger(400);
      await driver.fill('stage-bpm', bpm);
      await page.keyboard.press('Enter');
      model.workingSong.bpm = clampBpm(bpm);
    },
  },

  nudgeTempo: {
    weight: 3,
    isEnabled: hasStageControls,
    async run(walk) {
      await pressButtonOrPedal(walk, 'bpm-increase', 'ArrowUp');
      walk.model.workingSong.bpm = clampBpm(walk.model.workingSong.bpm + 1);
    },
  },

  changeMeter: {
    weight: 3,
    isEnabled: hasStageControls,
    async run(walk) {
      const { workingSong } = walk.model;
      workingSong.signature = await changeSignature(walk, 'stage', workingSong);
      const maxSubdivision = workingSong.signature.endsWith('/8') ? 2 : 4;
      await walk.driver.press(`stage-subdivision-${1 + walk.random.nextInteger(maxSubdivision)}`);
    },
  },

  saveToSong: {
    weight: 6,
    isEnabled(walk) {
      const { loadedSong, workingSong } = walk.model;
      return hasStageControls(walk) && loadedSong && loadedSong.bpm !== workingSong.bpm;
    },
    async run({ model, driver }) {
      await driver.press('stage-save-to-song');
      model.updateSong(model.loadedSong, model.workingSong);
    },
  },

  saveAsNewSong: {
    weight: 3,
    isEnabled: (walk) =>
      isOnStage(walk) &&
      (walk.isTablet || walk.model.isSheetOpen) &&
      walk.model.activeSetlist?.songs.length < MAX_SONG_COUNT,
    async run({ model, driver }) {
      const song = model.createSong(model.workingSong);
      await driver.press('stage-save-as-song');
      await driver.fill('stage-new-song-name', song.name);
      await driver.press('dialog-confirm');
      model.addSong(model.activeSetlist, song);
    },
  },

  editPattern: {
    weight: 2,
    isEnabled: isOnStage,
    async run(walk) {
      const { model, driver, random } = walk;
      const { loadedSong, workingSong } = model;
      await driver.press('open-pattern');
      model.isSheetOpen = false;
      await driver.press('pattern-kick-1');
      workingSong.hasKick = !workingSong.hasKick;
      if (random.nextBoolean(0.5)) {
        // Stops Stage's click, or starts a preview that must end with the screen.
        await driver.press('pattern-play');
        walk.silence = null;
        model.isPlaying = false;
      }
      const { hasKick, signature } = workingSong;
      if (!loadedSong || loadedSong.hasKick === hasKick || random.nextBoolean(0.3))
        return goBack(walk);
      await driver.press('pattern-save');
      model.updateSong(loadedSong, { hasKick, signature });
    },
  },

  toggleSheet: {
    weight: 6,
    isEnabled: (walk) => isOnStage(walk) && !walk.isTablet,
    async run({ model, driver }) {
      await driver.press(model.isSheetOpen ? 'stage-sheet-close' : 'stage-sheet-toggle');
      model.isSheetOpen = !model.isSheetOpen;
    },
  },
};
