import { expect, test } from 'vitest';

import { parseSignatureCell } from './signatureCell';

test.each([
  ['', '4/4'],
  ['C', '4/4'],
  ['6 / 8', '6/8'],
  ['¾', '3/4'],
  ["'3/4", '3/4'],
  ['="7/8"', '7/8'],
])('%j is %s', (text, signature) => {
  expect(parseSignatureCell(text)).toEqual({ signature, remark: '', notices: [] });
});

test.each([
  ['3', '3/4'],
  ['04-Mar', '3/4'],
  ['03-avr', '3/4'],
  ['6-ago', '6/8'],
  ['8/7/2027', '7/8'],
  ['2027-05-04', '5/4'],
])('the beat count or spreadsheet date %j is guessed to be %s', (text, signature) => {
  expect(parseSignatureCell(text)).toMatchObject({
    signature,
    notices: [{ kind: 'guessedSignature' }],
  });
});

test.each([
  ['12/8', '4/4'],
  ['9/8', '3/4'],
  ['7/4', '7/8'],
  ['4/2', '4/4'],
  ['free', '4/4'],
])('the unsupported %j becomes %s and is kept as a remark', (text, signature) => {
  expect(parseSignatureCell(text)).toMatchObject({
    signature,
    remark: text,
    notices: [{ kind: 'unsupportedSignature' }],
  });
});
