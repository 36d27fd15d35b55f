import { isMusicalKey } from '../table/musicalKey';
import { parseTags, type ChartTag } from './chartTags';

const SAMPLE_LENGTH = 10_000;
const CHART_EXTENSION = /\.(cho|chopro|chordpro|chord|crd|onsong)$/i;
const CHORD = String.raw`[A-G][#b]?(?:m|maj|min|dim|aug|sus|add)?\d{0,2}(?:sus\d)?(?:/[A-G][#b]?)?`;
const CHORD_BEFORE_LYRIC = new RegExp(String.raw`\[${CHORD}\][A-Za-z]|\[${CHORD}\].*\[${CHORD}\]`);
const CHORD_LINE = new RegExp(String.raw`^${CHORD}(?:[ |]+${CHORD})+$`);
const SECTION_LABEL =
  /^\[?(verse|chorus|bridge|strofa|ritornello|verso|estrofa|estribillo|coro|couplet|refrain)( \d)?[:\]]$/i;
/** OnSong's header starts with the title and the artist, both without a label. */
const MAX_UNLABELLED_LINE_COUNT = 2;

function isMusicTag({ kind, value }: ChartTag): boolean {
  return kind === 'tempo' || (kind === 'key' && isMusicalKey(value.replace(/[[\]]/g, '')));
}

export function isChordChart(text: string, fileName: string): boolean {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const taggedLines = lines.filter((line) => parseTags(line).length > 0);
  const directives = taggedLines.filter((line) => line.startsWith('{')).flatMap(parseTags);
  if (directives.some(({ kind }) => kind !== 'other')) return true;

  const tags = taggedLines.flatMap(parseTags);
  const hasChartExtension = CHART_EXTENSION.test(fileName);
  const bodyLineCount = lines.filter((line) =>
    [CHORD_BEFORE_LYRIC, CHORD_LINE, SECTION_LABEL].some((pattern) => pattern.test(line)),
  ).length;
  if (!tags.some(isMusicTag)) return bodyLineCount >= (hasChartExtension ? 1 : 3);

  // Without a body, only a single song's header is a chart; several songs are a list.
  const isSingleHeader =
    lines.length - taggedLines.length <= MAX_UNLABELLED_LINE_COUNT &&
    lines.slice(-taggedLines.length).every((line) => taggedLines.includes(line));
  const hasTitleTag = tags.some(({ kind }) => kind === 'title');
  return hasChartExtension || bodyLineCount > 0 || hasTitleTag || isSingleHeader;
}
