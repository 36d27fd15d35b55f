import { expect, test } from 'vitest';

import { summarizeSong } from '../../test/files/readers';
import { applyRowEdits, findRowError } from './importEdits';
import { readListText } from './readImport';

const { rows } = readListText('Kite (96)\nEncore\nJig 6/8');

test.each([
  ['a corrected name', { name: ' Amber ' }, ['Amber', 96, '4/4']],
  ['a tempo out of range', { bpmText: '350' }, ['Kite', 300, '4/4']],
  ['a cleared tempo', { bpmText: '' }, ['Kite', null, '4/4']],
])('%s is applied', (_, edit, expected) => {
  expect(summarizeSong(applyRowEdits(rows, { 0: edit }, 'beat')[0])).toEqual(expected);
});

test('a typed tempo clears "tempo not set"', () => {
  expect(applyRowEdits(rows, { 2: { bpmText: '120' } }, 'beat')[1].tempoNotSet).toBe(false);
});

test('a song can be left out and a skipped line included', () => {
  const songs = applyRowEdits(rows, { 0: { isIncluded: false }, 1: { isIncluded: true } }, 'beat');
  expect(songs.map(({ name }) => name)).toEqual(['Encore', 'Jig']);
});

test('the chosen tempo unit applies to 6/8 songs only', () => {
  expect(applyRowEdits(rows, {}, 'dottedQuarter').map(({ tempoUnit }) => tempoUnit)).toEqual([
    'beat',
    'dottedQuarter',
  ]);
});

test.each([
  [{ name: ' ' }, 'nameRequired'],
  [{ name: 'x'.repeat(81) }, 'songNameTooLong'],
  [{ bpmText: 'fast' }, 'bpmNotNumeric'],
  [{ name: '', isIncluded: false }, undefined],
])('the edit %j has the error %s', (edit, error) => {
  expect(findRowError(rows[0], edit)).toBe(error);
});
