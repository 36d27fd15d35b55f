import { describe, expect, test } from 'vitest';

import { launchWithSetlist } from '../../../test/stageStores';

async function launchPlaying() {
  const app = await launchWithSetlist();
  app.stage.togglePlayback();
  return app;
}

describe("the user's saved edit", () => {
  test('is audible at once and keeps other temporary changes', async () => {
    const app = await launchPlaying();
    app.stage.changeWorkingSong({ clickVolume: 0.5 });
    app.updateSong('Opener', { bpm: 110 });
    expect(app.engine.request.song).toMatchObject({ bpm: 110, clickVolume: 0.5 });
  });

  test('of the order keeps the song playing and updates the next song', async () => {
    const app = await launchPlaying();
    const { setlistId, id } = app.getSong('Opener');
    app.library.moveSong(setlistId, id, 1);
    expect(app.engine.request.song.name).toBe('Opener');
    expect(app.stage).toMatchObject({ songNumber: 2, nextSong: { name: 'Closer' } });
  });

  test('that deletes the playing song stops it and loads the following one', async () => {
    const app = await launchPlaying();
    app.deleteSong('Opener');
    expect(app.engine.request).toBeNull();
    expect(app.stage.workingSong.name).toBe('Waltz');
  });
});

describe('an external change', () => {
  test('applies at once while stopped', async () => {
    const app = await launchWithSetlist();
    await app.editExternally((other) => other.updateSong('Opener', { bpm: 110 }));
    expect(app.stage.workingSong.bpm).toBe(110);
  });

  test('to the playing song applies only after Stop', async () => {
    const app = await launchPlaying();
    await app.editExternally((other) => other.updateSong('Opener', { bpm: 110 }));
    expect(app.engine.request.song.bpm).toBe(96);
    app.stage.togglePlayback();
    expect(app.stage.workingSong.bpm).toBe(110);
  });

  test('is neither heard nor overwritten when the user saves another field', async () => {
    const app = await launchPlaying();
    await app.editExternally((other) => other.updateSong('Opener', { bpm: 110 }));
    app.stage.changeWorkingSong({ clickVolume: 0.5 });
    app.stage.saveToSong();
    expect(app.engine.request.song).toMatchObject({ bpm: 96, clickVolume: 0.5 });
    expect(app.getSong('Opener')).toMatchObject({ bpm: 110, clickVolume: 0.5 });
  });

  test('that deletes the playing song lets it play on, and Next skips no song', async () => {
    const app = await launchPlaying();
    await app.editExternally((other) => other.deleteSong('Opener'));
    expect(app.getSong('Opener')).toBeUndefined();
    expect(app.engine.request.song.name).toBe('Opener');
    app.stage.goToNextSong();
    expect(app.stage.workingSong.name).toBe('Waltz');
  });

  test('that deletes the playing song still lets the user call the next one', async () => {
    const app = await launchPlaying();
    await app.editExternally((other) => other.deleteSong('Opener'));
    app.stage.callSong(app.getSong('Request'), 'next');
    app.stage.goToNextSong();
    expect(app.stage.workingSong.name).toBe('Request');
  });

  test('that deletes the whole setlist lets the song play on', async () => {
    const app = await launchPlaying();
    await app.editExternally(({ library }) => library.deleteSetlist(library.activeSetlistId));
    expect(app.library.activeSetlistId).toBeNull();
    expect(app.engine.request.song.name).toBe('Opener');
  });
});
