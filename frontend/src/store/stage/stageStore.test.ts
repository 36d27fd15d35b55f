import { PRACTICE_OFF } from '@steady-set/core/rhythm/practice';
import { describe, expect, test } from 'vitest';

import { launchStage, launchWithSetlist } from '../../../test/stageStores';
import { selectCanSaveToSong } from './stageState';

const TIMER_PRACTICE = { ...PRACTICE_OFF, timerSeconds: 60 };

describe('temporary changes', () => {
  test('are audible at once and leave the saved song unchanged', async () => {
    const app = await launchWithSetlist();
    app.stage.togglePlayback();
    app.stage.nudgeBpm(4);
    expect(app.engine.request.song.bpm).toBe(100);
    expect(app.getSong('Opener').bpm).toBe(96);
  });

  test('are prepared while stopped', async () => {
    const app = await launchWithSetlist();
    app.stage.nudgeBpm(4);
    expect(app.engine.preparedRequest.song.bpm).toBe(100);
  });

  test('can be saved to the song without stopping it', async () => {
    const app = await launchWithSetlist();
    app.stage.togglePlayback();
    app.stage.changeWorkingSong({ bpm: 100, drumVolume: 0.5 });
    app.stage.saveToSong();
    expect(app.getSong('Opener')).toMatchObject({ bpm: 100, drumVolume: 0.5 });
    expect(selectCanSaveToSong(app.stage)).toBe(false);
    expect(app.playback.source).toBe('stage');
  });

  test('leave nothing to save once they are undone', async () => {
    const app = await launchWithSetlist();
    app.stage.nudgeBpm(1);
    expect(selectCanSaveToSong(app.stage)).toBe(true);
    app.stage.nudgeBpm(-1);
    expect(selectCanSaveToSong(app.stage)).toBe(false);
  });

  test('can set a missing tempo to the default value', async () => {
    const app = await launchWithSetlist({ bpm: 120, tempoNotSet: true });
    app.stage.changeWorkingSong({ bpm: 120 });
    app.stage.saveToSong();
    expect(app.getSong('Opener').tempoNotSet).toBe(false);
  });

  test('are dropped when the song is selected again', async () => {
    const app = await launchWithSetlist();
    app.stage.nudgeBpm(4);
    app.stage.selectSong(app.getSong('Opener'));
    expect(app.stage.workingSong.bpm).toBe(96);
  });

  test('keep the tempo within its range', async () => {
    const app = await launchStage();
    app.stage.nudgeBpm(-500);
    expect(app.stage.workingSong.bpm).toBe(20);
  });
});

describe('Next', () => {
  test('stops and loads the following song', async () => {
    const app = await launchWithSetlist();
    app.stage.togglePlayback();
    app.stage.goToNextSong();
    expect(app.engine.request).toBeNull();
    expect(app.stage).toMatchObject({
      workingSong: { name: 'Waltz' },
      nextSong: { name: 'Closer' },
      songNumber: 2,
    });
  });

  test('prepares the song that it loads', async () => {
    const app = await launchWithSetlist();
    app.stage.goToNextSong();
    expect(app.engine.preparedRequest.song.name).toBe('Waltz');
  });

  test('does not stop the last song', async () => {
    const app = await launchWithSetlist();
    app.stage.selectSong(app.getSong('Closer'));
    app.stage.togglePlayback();
    app.stage.goToNextSong();
    expect(app.engine.request.song.name).toBe('Closer');
  });

  test('switches practice off', async () => {
    const app = await launchWithSetlist();
    app.stage.setPractice(TIMER_PRACTICE);
    app.stage.goToNextSong();
    expect(app.stage.practice).toEqual(PRACTICE_OFF);
  });
});

test('Back loads the previous song', async () => {
  const app = await launchWithSetlist();
  app.stage.goToNextSong();
  app.stage.goToPreviousSong();
  expect(app.stage).toMatchObject({ workingSong: { name: 'Opener' }, hasPreviousSong: false });
});

test('Tap and Next give haptic feedback', async () => {
  const app = await launchWithSetlist();
  app.stage.tapTempo(0);
  app.stage.goToNextSong();
  expect(app.services.device.haptics.triggeredKinds).toEqual(['tap', 'next']);
});

test('practice is audible at once and leaves nothing to save', async () => {
  const app = await launchWithSetlist();
  app.stage.togglePlayback();
  app.stage.setPractice(TIMER_PRACTICE);
  expect(app.engine.request.practice).toEqual(TIMER_PRACTICE);
  expect(selectCanSaveToSong(app.stage)).toBe(false);
});

test('stopOrAdvance alternates between stopping and playing the next song, until the set ends', async () => {
  const app = await launchWithSetlist();
  const playingNames = Array.from({ length: 5 }, () => {
    app.stage.stopOrAdvance();
    return app.engine.request?.song.name ?? null;
  });
  expect(playingNames).toEqual(['Waltz', null, 'Closer', null, null]);
});

describe('saving as a new song', () => {
  test('appends to the active setlist and keeps the position', async () => {
    const app = await launchWithSetlist();
    app.stage.nudgeBpm(4);
    app.stage.saveAsNewSong('Faster', 'My songs');
    expect(app.getSong('Faster').bpm).toBe(100);
    expect(app.stage).toMatchObject({ songNumber: 1, songCount: 4 });
  });

  test('creates the fallback setlist once and loads the song', async () => {
    const app = await launchStage();
    app.stage.saveAsNewSong('First', 'My songs');
    app.library.activateSetlist(null);
    app.stage.saveAsNewSong('Second', 'My songs');
    expect(app.library.setlists.map(({ name }) => name)).toEqual(['My songs']);
    expect(app.stage.loadedSong.name).toBe('Second');
  });
});

describe('a relaunch', () => {
  test('returns to the same song and temporary tempo, stopped', async () => {
    const app = await launchWithSetlist();
    app.stage.goToNextSong();
    app.stage.nudgeBpm(3);
    app.stage.togglePlayback();
    const { stage, playback } = await app.relaunch();
    expect(stage.workingSong).toMatchObject({ name: 'Waltz', bpm: 153 });
    expect(playback.source).toBeNull();
  });

  test('restores the metronome when there is no setlist', async () => {
    const app = await launchStage();
    app.stage.changeWorkingSong({ bpm: 137, signature: '7/8' });
    expect((await app.relaunch()).stage.workingSong).toEqual(app.stage.workingSong);
  });

  test('switches practice off', async () => {
    const app = await launchStage();
    app.stage.setPractice(TIMER_PRACTICE);
    expect((await app.relaunch()).stage.practice).toEqual(PRACTICE_OFF);
  });
});

test('selecting the song that is playing keeps it playing at its temporary tempo', async () => {
  const app = await launchWithSetlist();
  app.stage.togglePlayback();
  app.stage.nudgeBpm(4);
  app.stage.selectSong(app.getSong('Opener'));
  expect(app.playback.source).toBe('stage');
  expect(app.engine.request.song.bpm).toBe(100);
});
