import { isMusicalKey, KEY_SOURCE } from '../table/musicalKey';
import { isPlausibleTempo } from '../table/tempoCell';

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

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+(?![\d/]))?`;
const APPROXIMATION = String.raw`(?:[~≈±]|\bca?\.|\bcirca|\bapprox\.?|\benv\.) ?`;
const TEMPO = String.raw`(?:${APPROXIMATION})?${NUMBER}(?:(?:[-–/]| ?(?:->|→) ?)\d{2,3}(?![\d/]))?`;
const UNIT = String.raw`(?:b\.?p\.?m|ppm)\b\.?`;
const NOTE_LABEL = String.raw`(?:[♩♪]\.? ?=?|\bq\.? ?=) ?`;
/** In order of precedence: in "Route 66 BPM: 140" the tempo follows the label. */
const LABELLED_TEMPOS = [
  String.raw`(?:\b(?:bpm|ppm|ti?empo) ?[:=] ?|${NOTE_LABEL}|@ ?(?=\d\d))${TEMPO}(?![\d:/]|h|\s?[ap]m)(?: ?${UNIT})?`,
  String.raw`(?:\btempo )?(?<![\w/.,]|\d:)${TEMPO} ?${UNIT}|(?<=\D[.,])${TEMPO} ?${UNIT}`,
  String.raw`\b(?:bpm|ppm|tempo) ?(?=\d\d)${TEMPO}(?![\w:/])`,
].map((source) => new RegExp(source, 'i'));

const SIGNATURE =
  /(?:\b(?:time(?: signature)?|sig(?:nature)?|met(?:er|re|ro)|comp[aá]s|mesure) ?: ?)?(?<![\w/.])((?:[2-9]|1[1-5])\/(?:2|4|8|16)|¾)(?![\w/])/i;
const DURATION = /^\d\d?:\d\d$/;
const BRACKETS = /[([]([^()[\]]*)[)\]]/g;
const SEPARATOR =
  /\t|\s[-–—|·•]+\s|[—|]|\s[-–](?=\d)|[-–]\s+(?=\d)|\s{3,}|(?:\s\s|\.{3,}\s*|…+\s*)(?=\d{2,3}\b)|(?<=[)\]])\s(?=\d{2,3}\s*(?:\t|$))/;
const PUNCTUATED_NUMBER = new RegExp(
  String.raw`(?:[,;:=/] +|(?<!\d)[,;:=])(${TEMPO})\s*(?=[,;\t]|$|\s[-–—/(])`,
  'g',
);
const REMARK = String.raw`\(.*\)|(?:swing|shuffle|straight|half[ -]?time|double[ -]?time)\b.*`;
/** A number, alone or beside a key or a remark: "~96", "96-100", "Am 96", "96 shuffle". */
const TEMPO_FIELD = new RegExp(
  `^(?:(${KEY_SOURCE}) )?(${TEMPO}\\??)(?: (${KEY_SOURCE}|${REMARK}))?$`,
);
const TRAILING_SEGUE = /(?:\s*(?:[-–—=]+>|[→⇒➔➜➡⟶]\uFE0F?)|\s>+|\s[-–—(] ?(?:segue|attacca)\)?)$/i;
const QUOTED_TEXT = /^["“«] ?([^"“”«»]+?) ?["”»](?: (?:by|di|de|par) (.+))?$/;

function matchTempoField(field: string): { tempo: string; details: string[] } | null {
  const [, before, tempo = '', after] = TEMPO_FIELD.exec(field) ?? [];
  const firstNumber = /\d[\d.,]*/.exec(tempo)?.[0] ?? '';
  if (!isPlausibleTempo(firstNumber)) return null;
  return { tempo, details: [before, after].filter((text) => text !== undefined) };
}

/** Turns "(96, Am)" into fields, and leaves "(Live)" as part of the name. */
function expandBrackets(text: string): string {
  return text.replace(BRACKETS, (group, content: string) => {
    const parts = content.split(/[;|\t]|,\s|(?<!\d),|,(?!\d)|\s[-–—/]\s/).map(trimField);
    const hasValue = parts.some(
      (part) => isMusicalKey(part) || DURATION.test(part) || matchTempoField(part),
    );
    return hasValue || content.includes(BOUNDARY) ? ['', ...parts, ''].join(BOUNDARY) : group;
  });
}

function trimField(field: string): string {
  return field.replace(/^(?:[\s,;:/]|[-–—](?=\s|$))+|(?:[\s,;:]|(?<=\s)[-–—/=@]){1,12}$/g, '');
}

function extractSignature(text: string): { signature: string; remainder: string } {
  const match = SIGNATURE.exec(text);
  const prefix = text.slice(0, match?.index);
  const suffix = text.slice(prefix.length + (match?.[0].length ?? 0));
  // It belongs to the title in "7/4 Shoreline" and in "Waltz in 3/4".
  if (!match || (prefix === '' && /^ [\w(]/.test(suffix)))
    return { signature: '', remainder: text };
  const isInTitle = /^[^\t([,–—-]+ [ie]n $/i.test(prefix);
  return { signature: match[1]!, remainder: isInTitle ? text : prefix + BOUNDARY + suffix };
}

/** Splits one song's text into fields. A number is a tempo only if labelled or set apart. */
export function parseSongText(songText: string): SongText {
  const text = songText.replace(TRAILING_SEGUE, '');
  const labelledTempo = LABELLED_TEMPOS.find((pattern) => pattern.test(text));
  const { signature, remainder } = extractSignature(
    labelledTempo ? text.replace(labelledTempo, BOUNDARY) : text,
  );
  const [nameField = '', ...details] = expandBrackets(remainder)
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
