import { isMusicalKey } from '../table/musicalKey';
import { isPlayingNote } from './remarks';
import { findLabelledTempoPattern, matchTempoField, TEMPO_SOURCE } from './tempoText';

export interface SongText {
  name: string;
  /** As typed; `parseTempoCell` reads it. Empty when there is none. */
  tempo: string;
  signature: string;
  /** Artist, key and remarks, in order. */
  details: string[];
  hasSegue: boolean;
}

/** Each step of the parser marks a field boundary with this character. */
const BOUNDARY = '\t';

/** Regular expression source for "3:45", "3'45" or "3min45". */
export const DURATION_SOURCE = String.raw`\d\d?(?:[:'’]|min)[0-5]\d`;

const SIGNATURE =
  /(?:\b(?:time(?: signature)?|sig(?:nature)?|met(?:er|re|ro)|comp[aá]s|mesure) ?: ?)?(?<![\w/.])((?:[2-9]|1[1-5])\/(?:2|4|8|16)|¾)(?![\w/])/i;
const DURATION = new RegExp(`^${DURATION_SOURCE}$`);
const WEB_ADDRESS = /\s(https?:\/\/\S+)/g;
const SPACED_SLASH = ' / ';
const BRACKETS = /[([]([^()[\]]*)[)\]]/g;
const LEADING_BRACKETS = /^([([][^()[\]]*[)\]]) (.+)$/;
const SEPARATOR_IN_BRACKETS = /[;|\t]|,\s|(?<!\d),|,(?!\d)|\s[-–—/]\s|(?<=\D)\/(?=\d)/;
const SEPARATOR = new RegExp(
  [
    // Between any fields: a tab, a spaced dash, a bar, a wide gap or " = " before a value
    String.raw`\t|\s[-–—|·•]+\s|[—|]|\s{3,}|\s=\s(?=[\d?])`,
    // Before a number: "Kite -96", "Kite- 96", "Kite  96" or "Kite....96"
    String.raw`\s[-–](?=\d)|[-–]\s+(?=\d)|(?:\s\s|\.{3,}\s*|…+\s*)(?=\d{2,3}\b)`,
    // "Kite (Live) 96"
    String.raw`(?<=[)\]])\s(?=\d{2,3}\s*(?:\t|$))`,
  ].join('|'),
);
/** "Kite, 96", "Kite: 96" or "Kite -> 96". */
const PUNCTUATED_NUMBER = new RegExp(
  String.raw`(?:[,;:=/] +|(?<!\d)(?:[,;:=]| (?:[-=]>|→) ))(${TEMPO_SOURCE})\s*(?=[,;\t]|$|\s[-–—/(])`,
  'g',
);
const ARROW = String.raw`\s?(?:[-–—=]{1,8}>|[→⇒➔➜➡⟶]\uFE0F?)|\s>+`;
const SEGUE_WORD = '(?:segue|attacca(?:ta)?|enlaza(?:da|r)?|encha[iî]n(?:er?|é))';
const TRAILING_SEGUE = new RegExp(
  String.raw`(?:(?:${ARROW})(?: ${SEGUE_WORD})?|\s[-–—(] ?${SEGUE_WORD}\)?)$`,
  'i',
);
const QUOTED_TEXT = /^["“«] ?([^"“”«»]+?) ?["”»](?: (?:by|di|de|par) (.+))?$/;

function isSongValue(text: string): boolean {
  return (
    isMusicalKey(text) ||
    DURATION.test(text) ||
    isPlayingNote(text) ||
    matchTempoField(text) !== null
  );
}

/** Turns "(96, Am)" into fields, and leaves "(Live)" as part of the name. */
function expandBrackets(text: string): string {
  return text.replace(BRACKETS, (group, content: string) => {
    const parts = content.split(SEPARATOR_IN_BRACKETS).map(trimField);
    const hasFields = parts.some(isSongValue) || content.includes(BOUNDARY);
    return hasFields ? ['', ...parts, ''].join(BOUNDARY) : group;
  });
}

/** Turns "[Am] Kite" or "(96) Kite" into "Kite [Am]", so that the name is the first field. */
function moveLeadingValues(text: string): string {
  const [, group = '', remainder] = LEADING_BRACKETS.exec(text) ?? [];
  return expandBrackets(group) === group ? text : `${remainder} ${group}`;
}

/** Slashes separate the fields of "Kite / The Owls / 96", but not the medley "Kite / Amber". */
function expandSlashes(text: string): string {
  const parts = text.split(SPACED_SLASH);
  return parts.slice(1).some(isSongValue) ? parts.join(BOUNDARY) : text;
}

function trimField(field: string): string {
  return field.replace(/^(?:[\s,;:/]|[-–—](?=\s|$))+|(?:[\s,;:]|(?<=\s)[-–—/=@]){1,12}$/g, '');
}

function extractSignature(text: string): { signature: string; remainder: string } {
  const match = SIGNATURE.exec(text);
  const prefix = text.slice(0, match?.index);
  const suffix = text.slice(prefix.length + (match?.[0].length ?? 0));
  // It belongs to the title in "7/4 Shoreline" and in "Waltz in 3/4".
  const startsTitle = prefix === '' && /^ [\w(]/.test(suffix);
  if (!match || startsTitle) return { signature: '', remainder: text };
  const isInTitle = /^[^\t([,–—-]+ [ie]n $/i.test(prefix);
  return { signature: match[1]!, remainder: isInTitle ? text : prefix + BOUNDARY + suffix };
}

/** Splits one song's text into fields. A number is a tempo only if labelled or set apart. */
export function parseSongText(songText: string): SongText {
  const text = songText.replace(TRAILING_SEGUE, '');
  const labelledTempo = findLabelledTempoPattern(text);
  const { signature, remainder } = extractSignature(
    labelledTempo ? text.replace(labelledTempo, BOUNDARY) : text,
  );
  const [nameField = '', ...details] = expandSlashes(expandBrackets(moveLeadingValues(remainder)))
    .replace(WEB_ADDRESS, `${BOUNDARY}$1${BOUNDARY}`)
    .replace(PUNCTUATED_NUMBER, (match, value: string) =>
      !labelledTempo && matchTempoField(value) ? BOUNDARY + value + BOUNDARY : match,
    )
    .split(SEPARATOR)
    .map(trimField)
    .filter(Boolean);

  let tempo = labelledTempo?.exec(text)?.[0] ?? '';
  // The last number wins, since a numeric band name comes before the tempo.
  const tempoIndex = details.map((field) => matchTempoField(field) !== null).lastIndexOf(true);
  if (tempo === '' && tempoIndex >= 0) {
    const field = matchTempoField(details[tempoIndex]!)!;
    tempo = field.tempo;
    details.splice(tempoIndex, 1, ...field.details);
  }

  const [, name = nameField, artist] = QUOTED_TEXT.exec(nameField) ?? [];
  if (artist) details.unshift(artist);
  return { name, tempo, signature, details, hasSegue: text !== songText };
}
