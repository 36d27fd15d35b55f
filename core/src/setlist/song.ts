import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { BEAT_ACCENTS } from '../rhythm/accents';
import { createEmptyPattern, resizePattern } from '../rhythm/pattern';
import { METERS, SIGNATURES, SUBDIVISIONS, type Signature } from '../rhythm/signature';
import { SWING_RANGE, SWING_UNITS } from '../rhythm/swing';
import { BPM_RANGE, TEMPO_UNITS } from '../rhythm/tempo';
import { sanitizeMultilineText, sanitizeSingleLineText } from '../text/sanitize';
import {
  createDecimalField,
  createEnumField,
  createIntegerField,
  createListField,
  createOrdinalField,
  createPatchSchema,
  defineField,
  getDefaultValues,
  MAX_BAR_LIST_LENGTH,
  numberField,
  patternField,
} from './fieldSchemas';
import { MAX_SECTION_COUNT, sectionSchema, type Section } from './section';

export const MAX_SONG_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const VOLUME_RANGE = { min: 0, max: 1 } as const;
export const DRUM_BARS_RANGE = { min: 0, max: 64 } as const;
export const COUNT_IN_BARS_RANGE = { min: 0, max: 4 } as const;
export const CLICK_BARS_RANGE = { min: 0, max: 999 } as const;

export const CLICK_SOUNDS = [1, 2, 3, 4, 5] as const;
export type ClickSound = (typeof CLICK_SOUNDS)[number];

export const CLICK_ENDINGS = ['stop', 'silent'] as const;

const nameField = z
  .string()
  .transform((text) => sanitizeSingleLineText(text, MAX_SONG_NAME_LENGTH));
const notesField = z.string().transform((text) => sanitizeMultilineText(text, MAX_NOTES_LENGTH));
const accentsField = createListField(createEnumField(BEAT_ACCENTS, 'normal'), MAX_BAR_LIST_LENGTH);

/** The only definition of a song's fields. Storage, files and sync all derive from it. */
const SONG_FIELDS = {
  name: defineField(nameField, ''),
  bpm: defineField(createIntegerField(BPM_RANGE), 120),
  signature: defineField(createEnumField(SIGNATURES, '4/4'), '4/4'),
  subdivision: defineField(createOrdinalField(SUBDIVISIONS), 1),
  clickSound: defineField(createOrdinalField(CLICK_SOUNDS), 1),
  pattern: defineField(patternField, createEmptyPattern('4/4')),
  /** Drums play in bars 1 to `drumBars`; 0 means always. */
  drumBars: defineField(createIntegerField(DRUM_BARS_RANGE), 0),
  clickVolume: defineField(createDecimalField(VOLUME_RANGE), 1),
  drumVolume: defineField(createDecimalField(VOLUME_RANGE), 0.8),
  notes: defineField(notesField, ''),
  /** True while `bpm` holds the default because an imported list had no tempo. */
  tempoNotSet: defineField(z.boolean(), false),
  tempoUnit: defineField(createEnumField(TEMPO_UNITS, 'beat'), 'beat'),
  /** Next switches songs at the end of the bar and keeps playing. */
  segue: defineField(z.boolean(), false),
  countInBars: defineField(createIntegerField(COUNT_IN_BARS_RANGE), 0),
  /** `clickEnding` applies after this many bars; 0 means never. */
  clickBars: defineField(createIntegerField(CLICK_BARS_RANGE), 0),
  clickEnding: defineField(createEnumField(CLICK_ENDINGS, 'stop'), 'stop'),
  /** One entry per counted beat, or empty for an accent on beat 1 only. */
  accents: defineField(accentsField, []),
  /** One of the meter's groupings, or empty for none. */
  grouping: defineField(createListField(numberField, MAX_BAR_LIST_LENGTH), []),
  /** Percentage of each `swingUnit` pair that its first note takes; 50 is straight. */
  swing: defineField(createIntegerField(SWING_RANGE), 50),
  swingUnit: defineField(createEnumField(SWING_UNITS, 'eighth'), 'eighth'),
  sections: defineField(createListField(sectionSchema, MAX_SECTION_COUNT), []),
  stopAfterSections: defineField(z.boolean(), false),
};

export const DEFAULT_SONG_CONTENT = getDefaultValues(SONG_FIELDS);

/** A song without its identity, position and timestamps. Treat instances as immutable. */
export type SongContent = typeof DEFAULT_SONG_CONTENT;

export const SONG_FIELD_NAMES = Object.keys(SONG_FIELDS) as (keyof SongContent)[];

/** Validates and clamps untrusted fields one by one. Pass the result to `applySongPatch`. */
export const songPatchSchema: z.ZodType<Partial<SongContent>> = createPatchSchema(SONG_FIELDS);

function normalizeSection(section: Section, songSignature: Signature): Section {
  if (!section.pattern) return section;
  const pattern = resizePattern(section.pattern, section.signature ?? songSignature);
  return { ...section, pattern };
}

/** Corrects the fields whose valid values depend on the signature. */
function normalizeSongContent(content: SongContent): SongContent {
  const { signature, subdivision, accents, grouping } = content;
  const { beatCount, maxSubdivision, groupings } = METERS[signature];
  return {
    ...content,
    subdivision: subdivision > maxSubdivision ? maxSubdivision : subdivision,
    pattern: resizePattern(content.pattern, signature),
    tempoUnit: signature === '6/8' ? content.tempoUnit : 'beat',
    accents: accents.length === beatCount ? accents : [],
    grouping: groupings.some((option) => isEqual(option, grouping)) ? grouping : [],
    sections: content.sections.map((section) => normalizeSection(section, signature)),
  };
}

/** Returns the fields of `content` whose values differ from those of `base`. */
export function diffSongContent(base: SongContent, content: SongContent): Partial<SongContent> {
  const changedNames = SONG_FIELD_NAMES.filter((name) => !isEqual(base[name], content[name]));
  return Object.fromEntries(changedNames.map((name) => [name, content[name]]));
}

/**
 * Applies in-range values to `song`. A patch with `bpm` clears `tempoNotSet` unless it also sets
 * that flag. Unchanged fields keep their identity, so memoized components do not re-render.
 */
export function applySongPatch<Target extends SongContent>(
  song: Target,
  patch: Partial<SongContent>,
): Target {
  const tempoNotSet = song.tempoNotSet && patch.bpm === undefined;
  const content = normalizeSongContent({ ...song, tempoNotSet, ...patch });
  return { ...song, ...diffSongContent(song, content) };
}

export function createSongContent(patch: Partial<SongContent> = {}): SongContent {
  return applySongPatch(DEFAULT_SONG_CONTENT, patch);
}

/** Drops every property that is not a content field, such as ids and timestamps. */
export function pickSongContent(song: SongContent): SongContent {
  return Object.fromEntries(SONG_FIELD_NAMES.map((name) => [name, song[name]])) as SongContent;
}
