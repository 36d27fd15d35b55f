import { describe, expect, it } from 'vitest';

import { createRequest } from '../../test/requests';
import { getBarStatus } from './barStatus';
import { changeRequest, exitVamp, hasSameTimeline, restartBar } from './edits';
import { getBarHits, hasSameBar } from './hits';
import { getPosition } from './position';
import { createTimeline, extendTimeline, getTimelinePosition, hasEnded } from './timeline';

/** At the default 120 BPM in 4/4, a beat is 0.5 s and a bar is 2 s. */
const compile = (song, practice) =>
  extendTimeline(createTimeline(createRequest(song, practice), 0), 60);
const completeEdit = (edit) => extendTimeline(edit.timeline, 60);
const getClickHits = (song) => getBarHits(compile(song).segments[0], 'click');
const getClickLevels = (song) =>
  getClickHits(song)
    .map(({ sound }) => sound.level)
    .join(' ');

describe('compiling', () => {
  it('makes a plain song one endless segment', () => {
    expect(compile().segments.map(({ timing }) => timing.endTime)).toEqual([Infinity]);
  });

  it('counts in with the tempo and signature of the first section', () => {
    const timeline = compile({ countInBars: 1, sections: [{ bpm: 60, signature: '3/4' }] });

    expect(timeline.segments[0].timing).toMatchObject({ isCountIn: true, endTime: 3 });
  });

  it('holds the target tempo of the speed trainer', () => {
    const speedTrainer = { startBpm: 120, targetBpm: 95, stepBpm: 10, barsPerStep: 1 };

    const { segments } = compile({}, { speedTrainer });

    expect(segments.map(({ content }) => content.bpm)).toEqual([120, 110, 100, 95]);
  });

  it('ends at the first bar line after the timer, which starts after the count-in', () => {
    const timeline = compile({ countInBars: 1 }, { timerSeconds: 5 });

    expect([hasEnded(timeline, 7.99), hasEnded(timeline, 8)]).toEqual([false, true]);
  });
});

describe('click hits', () => {
  it.each([
    [{ signature: '2/4', subdivision: 2 }, 'downbeat subdivision beat subdivision'],
    [{ signature: '6/8' }, 'downbeat beat beat beat beat beat'],
    [{ signature: '6/8', tempoUnit: 'dottedQuarter' }, 'downbeat beat beat accent beat beat'],
    [{ signature: '7/8', grouping: [2, 3, 2] }, 'downbeat beat accent beat beat accent beat'],
    [{ accents: ['normal', 'accent', 'silent', 'accent'] }, 'beat accent accent'],
  ])('of %j have the levels %s', (song, expectedLevels) => {
    expect(getClickLevels(song)).toBe(expectedLevels);
  });

  it('swing the second eighth of each beat', () => {
    const hits = getClickHits({ signature: '2/4', subdivision: 2, swing: 75 });

    expect(hits.map(({ phase }) => phase)).toEqual([0, 0.375, 0.5, 0.875]);
  });
});

describe('the position', () => {
  it('is null before the first beat', () => {
    expect(getTimelinePosition(compile(), -0.01)).toBeNull();
  });

  it('has two pulses per bar in dotted quarters', () => {
    const timeline = compile({ signature: '6/8', tempoUnit: 'dottedQuarter', bpm: 60 });

    expect(getTimelinePosition(timeline, 1.5)).toMatchObject({
      beatIndex: 4,
      pulseIndex: 1,
      pulsePhase: expect.closeTo(0.5),
    });
  });

  it('keeps counting pulses after a section with an odd number of them', () => {
    const timeline = compile({ sections: [{ bars: 1, signature: '3/4' }, {}] });

    expect(getTimelinePosition(timeline, 1.6)).toMatchObject({ pulseIndex: 3, isDownbeat: true });
  });

  it('starts a beat within the look-ahead and keeps its true phase', () => {
    const position = getPosition([compile().segments[0].timing], 0.495, 0.008);

    expect(position).toMatchObject({ beatIndex: 1, pulsePhase: expect.closeTo(-0.01, 6) });
  });

  it('hides the flash only in the silent bars of the gap trainer', () => {
    const timeline = compile(
      {},
      { gapTrainer: { audibleBars: 1, silentBars: 1, hidesFlash: true } },
    );

    const states = [1, 3, 5].map((time) => getTimelinePosition(timeline, time).isFlashHidden);

    expect(states).toEqual([false, true, false]);
  });
});

describe('the bar status', () => {
  const vampSong = { sections: [{ bars: 2, vamp: true }, { bars: 4 }] };

  it('starts bar 1 at a time that rounding puts just before the end of the count-in', () => {
    const status = getBarStatus(compile({ countInBars: 1 }), 2 - 1e-12);

    expect(status).toMatchObject({ isCountIn: false, barNumber: 1 });
  });

  it('announces the last bar of a section', () => {
    const timeline = compile({ sections: [{ bars: 2 }, {}] });

    expect(getBarStatus(timeline, 3).section).toMatchObject({ barNumber: 2, isLastBar: true });
  });

  it('wraps the bar number in a vamp', () => {
    const { section } = getBarStatus(compile(vampSong), 5);

    expect(section).toMatchObject({ index: 0, barNumber: 1, isVamping: true, isLastBar: false });
  });

  it('marks the bar in which a vamp is exited as its last', () => {
    const { timeline } = exitVamp(compile(vampSong), 4.5);

    expect(getBarStatus(timeline, 5).section).toMatchObject({ isVamping: false, isLastBar: true });
  });

  it('counts the timer down in whole seconds', () => {
    expect(getBarStatus(compile({}, { timerSeconds: 30 }), 4.5).timerRemainingSeconds).toBe(26);
  });
});

describe('edits', () => {
  it('of the volume or notes leave the timeline as it is', () => {
    const edited = createRequest({ clickVolume: 0.5, notes: 'Brushes' });

    expect(hasSameTimeline(createRequest(), edited)).toBe(true);
  });

  it('keep the direction of the pendulum when the bar gets shorter', () => {
    const { timeline } = changeRequest(compile(), 1.7, createRequest({ signature: '3/4' }));

    expect(getTimelinePosition(timeline, 1.7)).toMatchObject({ pulseIndex: 3, beatIndex: 2 });
  });

  it('start a new speed trainer at its first step', () => {
    const speedTrainer = { startBpm: 60, targetBpm: 240, stepBpm: 10, barsPerStep: 1 };

    const { timeline } = changeRequest(compile(), 21, createRequest({}, { speedTrainer }));

    expect(getBarStatus(timeline, 21)).toMatchObject({ barNumber: 11, bpm: 60 });
  });

  it('keep the timer running through a tempo change', () => {
    const practice = { timerSeconds: 30 };

    const edit = changeRequest(compile({}, practice), 10, createRequest({ bpm: 90 }, practice));

    expect(getBarStatus(edit.timeline, 10).timerRemainingSeconds).toBe(20);
  });

  it('continue in the last section when the playing one is removed', () => {
    const original = compile({ sections: [{ bars: 1 }, {}] });

    const timeline = completeEdit(changeRequest(original, 3, createRequest({ sections: [{}] })));

    expect(getBarStatus(timeline, 30).section.index).toBe(0);
  });

  it('do not exit a section that is not a vamp', () => {
    expect(exitVamp(compile({ sections: [{}, {}] }), 1)).toBeNull();
  });

  it.each([
    { time: 2.2, barNumber: 2 },
    { time: 3.8, barNumber: 3 },
  ])('restart bar $barNumber at $time s', ({ time, barNumber }) => {
    const timeline = completeEdit(restartBar(compile(), time));

    expect(getBarStatus(timeline, time + 1.9).barNumber).toBe(barNumber);
  });
});

describe('hasSameBar', () => {
  it('is true for one song at two start times', () => {
    const request = createRequest();
    const [first, second] = [0, 5].map((time) => createTimeline(request, time).segments[0]);
    expect(hasSameBar(first, second)).toBe(true);
  });

  const speedTrainer = { startBpm: 60, targetBpm: 70, stepBpm: 1, barsPerStep: 1 };
  const sectionsOfEqualLength = [{ bars: 1 }, { bars: 1, bpm: 90, signature: '3/4' }];
  it.each([
    ['a count-in', { countInBars: 1, sections: [{ bars: 1, drums: false }] }],
    ['the drums', { drumBars: 1 }],
    ['the click', { clickBars: 1, clickEnding: 'silent' }],
    ['a section', { sections: sectionsOfEqualLength }],
    ['a trainer step', {}, { speedTrainer }],
  ])('is false across the end of %s', (_, song, practice) => {
    const [first, second] = compile(song, practice).segments;
    expect(hasSameBar(first, second)).toBe(false);
  });

  it('is false for an edited song', () => {
    const [first, second] = [1, 2].map((subdivision) => compile({ subdivision }).segments[0]);
    expect(hasSameBar(first, second)).toBe(false);
  });
});
