// Steps on Setlists.
import { createSetlistFile, pickFiles } from '../support/app';
import { checkState } from './checks';
import { goBack, isOnScreen, pickBpm, pickSignature } from './inputs';

const MAX_SETLIST_COUNT = 4;

const isOnSetlists = isOnScreen('setlists');
const hasSetlistRows = (walk) => isOnSetlists(walk) && walk.model.setlists.length > 0;
const canAddSetlist = (walk) =>
  isOnSetlists(walk) && walk.model.setlists.length < MAX_SETLIST_COUNT;

export async function selectMenuAction({ page, driver }, setlist, testId) {
  await driver.press(driver.locate('setlist-options').and(page.getByLabel(setlist.name)));
  await driver.press(testId);
}

function createImportStep(openPreview) {
  return {
    weight: 2,
    isEnabled: canAddSetlist,
    async run(walk) {
      const { model, driver, random } = walk;
      const songs = Array.from({ length: 2 + random.nextInteger(4) }, () =>
        model.createSong({ bpm: pickBpm(walk), signature: pickSignature(walk) }),
      );
      const setlist = model.addSetlist(songs);
      await openPreview(walk, songs);
      await driver.fill('import-name', setlist.name);
      await driver.press('import-confirm');
      model.screens.push({ name: 'setlist-detail', setlist });
    },
  };
}

export const SETLIST_STEPS = {
  importFile: createImportStep(({ page, driver }, songs) =>
    driver.perform('pick a file', () =>
      pickFiles(page, createSetlistFile({ name: 'Received', songs })),
    ),
  ),

  pasteList: createImportStep(async ({ driver }, songs) => {
    const lines = songs.map(({ name, bpm, signature }) => `- ${name} - ${bpm} bpm ${signature}`);
    await driver.press('setlists-paste');
    await driver.fill('paste-text', lines.join('\n'));
    await driver.press('paste-preview');
  }),

  createSetlist: {
    weight: 1,
    isEnabled: canAddSetlist,
    async run({ model, driver }) {
      const setlist = model.addSetlist([]);
      await driver.press('setlists-create');
      await driver.fill('setlist-name', setlist.name);
      await driver.press('dialog-confirm');
      if (!model.activeSetlist) model.activateSetlist(setlist);
      model.screens.push({ name: 'setlist-detail', setlist });
    },
  },

  openSetlist: {
    weight: 8,
    isEnabled: hasSetlistRows,
    async run({ model, driver, random }) {
      const setlist = random.pickItem(model.setlists);
      await driver.press(driver.locate('setlist-row').filter({ hasText: setlist.name }));
      model.screens.push({ name: 'setlist-detail', setlist });
    },
  },

  renameSetlist: {
    weight: 1,
    isEnabled: hasSetlistRows,
    async run(walk) {
      const setlist = walk.random.pickItem(walk.model.setlists);
      await selectMenuAction(walk, setlist, 'setlist-rename');
      setlist.name = walk.model.createName('Gig');
      await walk.driver.fill('setlist-name', setlist.name);
      await walk.driver.press('dialog-confirm');
    },
  },

  toggleActiveSetlist: {
    weight: 2,
    isEnabled: hasSetlistRows,
    async run(walk) {
      const { model, random } = walk;
      const setlist = random.pickItem(model.setlists);
      // The model does not track where a song was once it has been deleted.
      if (setlist.activeSong && !setlist.songs.includes(setlist.activeSong)) return;
      await selectMenuAction(walk, setlist, 'setlist-activate');
      model.activateSetlist(setlist === model.activeSetlist ? null : setlist);
    },
  },

  deleteSetlist: {
    weight: 2,
    isEnabled: hasSetlistRows,
    async run(walk) {
      const { page, model, driver, random } = walk;
      const setlist = random.pickItem(model.setlists);
      await selectMenuAction(walk, setlist, 'setlist-delete');
      await driver.press('dialog-confirm');
      model.deleteSetlist(setlist);
      if (random.nextBoolean(0.5)) return;

      await checkState(walk);
      await driver.press('open-recently-deleted');
      await driver.press(page.getByLabel(`Restore: ${setlist.name}`));
      await goBack(walk);
      model.setlists.push(setlist);
    },
  },
};
