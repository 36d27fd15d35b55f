import { expect, test } from 'vitest';

import { createSongContent } from '../setlist/song';
import { planRestore } from './restorePlan';

function createSetlist(name, bpm, songCount = 1) {
  return { name, songs: Array(songCount).fill(createSongContent({ name: 'Kite', bpm })) };
}

function summarizePlan(setlists, library) {
  const backup = { kind: 'backup', exportedAt: '2027-03-01T20:00:00.000Z', setlists };
  return planRestore(backup, library).map(({ status, setlist }) => [status, setlist.name]);
}

test('a setlist that the device lacks is added under its own name', () => {
  expect(summarizePlan([createSetlist('Pub', 96)], [])).toEqual([['new', 'Pub']]);
});

test('an identical setlist is not added again', () => {
  expect(summarizePlan([createSetlist('Pub', 96)], [createSetlist('Pub', 96)])).toEqual([
    ['present', 'Pub'],
  ]);
});

test('a setlist that differs is added under a dated name', () => {
  expect(summarizePlan([createSetlist('Pub', 96)], [createSetlist('Pub', 100)])).toEqual([
    ['changed', 'Pub (2027-03-01)'],
  ]);
});

test('a second restore recognizes the dated copy', () => {
  const library = [createSetlist('Pub', 100), createSetlist('Pub (2027-03-01)', 96)];
  expect(summarizePlan([createSetlist('Pub', 96)], library)).toEqual([['present', 'Pub']]);
});

test('a setlist past the song limit is restored in parts', () => {
  expect(summarizePlan([createSetlist('All', 96, 1001)], [])).toEqual([
    ['new', 'All'],
    ['new', 'All (2)'],
  ]);
});
