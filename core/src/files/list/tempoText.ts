// The ways in which people type a tempo on a song's line.
import { isMusicalKey, KEY_SOURCE } from '../table/musicalKey';
import { isPlausibleTempo, LENGTH_UNIT_SOURCE } from '../table/tempoCell';
import { isRemarkAfterTempo } from './remarks';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+(?![\d/]))?`;
const APPROXIMATION = String.raw`(?:[~≈±]|\bca?\.|\bcirca|\bapp?rox\.?|\benv\.) ?`;
const RANGE_END = String.raw`(?:[-–/]| ?(?:->|→) ?)\d{2,3}(?![\d/])`;
/** Regular expression source for "96", "92,5", "~96", "96ish" or "96-100". */
export const TEMPO_SOURCE = `(?:${APPROXIMATION})?${NUMBER}(?:${RANGE_END}|-?ish)?`;

const UNIT = String.raw`(?:b\.?p\.?m|ppm)\b\.?`;
const WORD_LABEL = String.raw`\b(?:bpm|ppm|ti?empo|click?|claqueta|m[eé]tr[oó]nom[eo])`;
const NOTE_LABEL = String.raw`(?:[♩♪]\.? ?=?|\b(?:q\.?|(?<!\w )(?:negra|noire|semiminima)) ?=) ?`;
/** In order of precedence: in "Route 66 BPM: 140" the tempo follows the label. */
const LABELLED_TEMPOS = [
  // "BPM: 96", "♩=96" or "@96", but not "@ 20:30"
  String.raw`(?:${WORD_LABEL} ?[:=] ?|${NOTE_LABEL}|@ ?(?=\d\d))${TEMPO_SOURCE}(?![\d:/]|h|\s?[ap]m)(?: ?${UNIT})?`,
  // "96 bpm", "at 96 bpm" or "Kite,96bpm"
  String.raw`(?:\btempo | at | à )?(?:(?<![\w/.,]|\d:)|(?<=\D[.,]))${TEMPO_SOURCE} ?${UNIT}`,
  // "BPM 96", but not "click 32 bars"
  String.raw`${WORD_LABEL} ?(?=\d\d)${TEMPO_SOURCE}(?![\w:/]| ${LENGTH_UNIT_SOURCE})`,
].map((source) => new RegExp(source, 'i'));
/** One cheap test that spares most lines the three above. */
const ANY_LABEL = new RegExp(`${UNIT}|${WORD_LABEL}|[♩♪=@]`, 'i');
const TEMPO_FIELD = new RegExp(String.raw`^(?:(${KEY_SOURCE}) )?(${TEMPO_SOURCE}\??)(?: (.+))?$`);

/** Returns the pattern that matches a tempo with a label or a unit in `text`, if there is one. */
export function findLabelledTempoPattern(text: string): RegExp | undefined {
  if (!ANY_LABEL.test(text)) return undefined;
  return LABELLED_TEMPOS.find((pattern) => pattern.test(text));
}

/** True when an unlabelled match of `TEMPO_SOURCE` can be a tempo, given the text after it. */
export function canBeTempo(tempo: string, followingText: string | undefined): boolean {
  if (!isPlausibleTempo(/\d[\d.,]*/.exec(tempo)?.[0] ?? '')) return false;
  return !followingText || isMusicalKey(followingText) || isRemarkAfterTempo(followingText);
}

/** Reads a number, alone or beside a key or a remark: "~96", "96-100", "Am 96", "96 shuffle". */
export function matchTempoField(field: string): { tempo: string; details: string[] } | null {
  const [, key, tempo = '', followingText] = TEMPO_FIELD.exec(field) ?? [];
  if (!canBeTempo(tempo, followingText)) return null;
  return { tempo, details: [key, followingText].filter((text) => text !== undefined) };
}
