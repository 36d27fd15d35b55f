import { describe, expect, test } from 'vitest';

import { launchWithSetlist } from '../../../test/stageStores';

describe('a called song', () => {
  test('is followed by the next song when the active one was played', async () => {
    const app = await launchWithSetlist();
    app.stage.togglePlayback();
    app.stage.callSong(app.getSong('Request'), 'now');
    expect(app.stage.workingSong.name).toBe('Request');
    app.stage.goToNextSong();
    expect(app.stage.workingSong.name).toBe('Waltz');
  });

  test('is followed by the song that it displaced when that was not played', async () => {
    const app = await launchWithSetlist();
    app.stage.callSong(app.getSong('Request'), 'now');
    app.stage.togglePlayback();
    app.stage.callSong(app.getSong('Closer'), 'now');
    app.stage.goToNextSong();
    expect(app.stage).toMatchObject({ workingSong: { name: 'Opener' }, isLoadedSongCalled: false });
  });

  test('can be queued as next without stopping the current song', async () => {
    const app = await launchWithSetlist();
    app.stage.togglePlayback();
    app.stage.callSong(app.getSong('Request'), 'next');
    expect(app.engine.request.song.name).toBe('Opener');
    app.stage.goToNextSong();
    expect(app.stage).toMatchObject({
      workingSong: { name: 'Request' },
      nextSong: { name: 'Waltz' },
    });
  });

  test('can be removed from the next slot', async () => {
    const app = await launchWithSetlist();
    app.stage.callSong(app.getSong('Request'), 'next');
    app.stage.cancelNextCall();
    expect(app.stage.nextSong.name).toBe('Waltz');
  });

  test('changes neither the saved order nor the active song', async () => {
    const app = await launchWithSetlist();
    const libraryBefore = app.library;
    app.stage.callSong(app.getSong('Request'), 'now');
    expect(app.library).toBe(libraryBefore);
  });

  test('survives a relaunch', async () => {
    const app = await launchWithSetlist();
    app.stage.callSong(app.getSong('Request'), 'now');
    expect((await app.relaunch()).stage).toMatchObject({
      workingSong: { name: 'Request' },
      nextSong: { name: 'Opener' },
    });
  });

  test('is dropped when another setlist becomes active', async () => {
    const app = await launchWithSetlist();
    app.stage.callSong(app.getSong('Closer'), 'now');
    app.library.activateSetlist(app.getSong('Request').setlistId);
    expect(app.stage.workingSong.name).toBe('Request');
  });
});

describe('a segue', () => {
  async function launchWithQueuedSegue() {
    const app = await launchWithSetlist({ segue: true });
    app.stage.togglePlayback();
    app.stage.goToNextSong();
    return app;
  }

  test('keeps the current song on Stage until the bar line', async () => {
    const app = await launchWithQueuedSegue();
    expect(app.engine.segueRequest.song.name).toBe('Waltz');
    expect(app.stage.workingSong.name).toBe('Opener');
  });

  test('moves one song without stopping, however often Next is pressed', async () => {
    const app = await launchWithQueuedSegue();
    app.stage.goToNextSong();
    app.engine.emit({ type: 'segueStarted' });
    expect(app.stage).toMatchObject({ workingSong: { name: 'Waltz' }, songNumber: 2 });
    expect(app.engine).toMatchObject({ request: { song: { name: 'Waltz' } }, startCount: 1 });
  });

  test('is cancelled by Back', async () => {
    const app = await launchWithQueuedSegue();
    app.stage.goToPreviousSong();
    expect(app.engine).toMatchObject({ request: { song: { name: 'Opener' } }, segueRequest: null });
  });

  test('goes to a song that is called while it waits', async () => {
    const app = await launchWithQueuedSegue();
    app.stage.callSong(app.getSong('Request'), 'next');
    app.engine.emit({ type: 'segueStarted' });
    expect(app.engine.request.song.name).toBe('Request');
    expect(app.stage.workingSong.name).toBe('Request');
  });

  test('does not apply while stopped', async () => {
    const app = await launchWithSetlist({ segue: true });
    app.stage.goToNextSong();
    expect(app.stage.workingSong.name).toBe('Waltz');
  });
});

describe('the Next pedal', () => {
  async function pressPedalInSection(section) {
    const app = await launchWithSetlist({ sections: [{ bars: 2, vamp: true }, { bars: 8 }] });
    app.stage.togglePlayback();
    app.setSectionStatus(section);
    app.stage.exitVampOrGoToNextSong();
    return app;
  }

  test('exits a vamp and stays on the song', async () => {
    const app = await pressPedalInSection({ index: 0, isVamping: true, isLastBar: false });
    expect(app.engine).toMatchObject({ exitVampCount: 1, request: { song: { name: 'Opener' } } });
  });

  test('does not stop the song when pressed again before the bar line', async () => {
    const app = await pressPedalInSection({ index: 0, isVamping: false, isLastBar: true });
    expect(app.engine.request.song.name).toBe('Opener');
  });

  test('loads the next song outside a vamp', async () => {
    const app = await pressPedalInSection({ index: 1, isVamping: false, isLastBar: true });
    expect(app.stage.workingSong.name).toBe('Waltz');
  });
});
