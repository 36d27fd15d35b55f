import type { ColumnRole, TableColumn } from '../importResult';
import { getFraction, isCountingSequence } from '../statistics';
import { getHeaderTopic, hasTitleWord, type HeaderTopic } from '../table/headers';
import { isPlausibleTempo, parseDecimal } from '../table/tempoCell';
import { getCellKind, getColumnKind, type CellKind } from './cellKinds';

/** Song lengths in seconds overlap the tempo range, but their median is higher. */
const MAX_MEDIAN_BPM = 200;
const MIN_VALUE_COUNT_FOR_MEDIAN = 2;
const NAME_TOPICS: readonly HeaderTopic[] = ['title', 'track', 'name'];

interface Candidate extends TableColumn {
  topic: HeaderTopic | undefined;
  kind: CellKind;
  /** Without empty cells and placeholders. */
  values: string[];
}

/** Rows copied from the middle of a sheet start at any number; sorted tempos skip some. */
function isRowNumbering(numbers: readonly number[]): boolean {
  return numbers.length > 2 && isCountingSequence(numbers, numbers[0] === 1 ? 0.5 : 0.75);
}

function hasTempoValues({ kind, values }: Candidate): boolean {
  if (kind !== 'number') return kind === 'tempo';
  const numberTexts = values.filter((value) => getCellKind(value) === 'number');
  const numbers = numberTexts.map(parseDecimal);
  const median = [...numbers].sort((left, right) => left - right)[(numbers.length - 1) >> 1]!;
  return (
    getFraction(numberTexts, isPlausibleTempo) >= 0.75 &&
    !isRowNumbering(numbers) &&
    (numbers.length < MIN_VALUE_COUNT_FOR_MEDIAN || median <= MAX_MEDIAN_BPM)
  );
}

function hasDistinctValues({ values }: Candidate): boolean {
  return new Set(values).size > values.length * 0.7;
}

/** "Tempo", "Time", "Tiempo" and "Temps" can each mean a tempo, a signature or a duration. */
function getRoleFromHeader({ topic, kind }: Candidate): ColumnRole {
  switch (topic) {
    case 'bpm':
    case 'signature':
    case 'tempoUnit':
    case 'segue':
      return topic;
    case 'notes':
    case 'artist':
    case 'detail':
      return 'notes';
    case 'tempo':
      if (kind === 'signature') return 'signature';
      return kind === 'other' ? 'ignored' : 'bpm';
    case 'time':
      return kind === 'signature' ? 'signature' : 'ignored';
    default:
      return 'ignored';
  }
}

/** Keeps the best of several columns that claim `role`, and moves the others to the notes. */
function resolveDuplicates(candidates: readonly Candidate[], role: ColumnRole): void {
  const claimants = candidates.filter((candidate) => candidate.role === role);
  const filledClaimants = claimants.filter(({ kind }) => kind !== 'empty');
  const best =
    filledClaimants.find(({ topic }) => topic === role) ??
    filledClaimants.find(({ kind }) => kind !== 'text') ??
    filledClaimants[0] ??
    claimants[0];
  for (const claimant of claimants) {
    if (claimant === best) claimant.isGuessed = filledClaimants.length > 1;
    else claimant.role = 'notes';
  }
}

function findNameByHeader(candidates: readonly Candidate[]): Candidate | undefined {
  const namedColumns = NAME_TOPICS.flatMap((nameTopic) =>
    candidates.filter(({ topic }) => topic === nameTopic),
  );
  // "Track" also labels a column of track numbers.
  return (
    namedColumns.find(({ kind }) => kind === 'text') ??
    namedColumns.find(({ topic }) => topic !== 'track') ??
    // "Song / Artist" or "Title (original artist)"
    candidates.find(({ header, kind }) => kind === 'text' && hasTitleWord(header))
  );
}

function guessMissingRoles(candidates: readonly Candidate[]): void {
  const getUnassigned = (): Candidate[] =>
    candidates.filter(({ role, topic }) => role === 'ignored' && topic !== 'reference');
  function guessRole(role: ColumnRole, predicate: (candidate: Candidate) => boolean): void {
    if (candidates.some((candidate) => candidate.role === role)) return;
    const match = getUnassigned().find(predicate);
    if (match) Object.assign(match, { role, isGuessed: true });
  }

  const isText = ({ kind }: Candidate): boolean => kind === 'text';
  guessRole('name', (column) => isText(column) && hasDistinctValues(column));
  guessRole('name', isText);
  guessRole('name', ({ values }) => values.some((value) => getCellKind(value) === 'text'));
  guessRole('signature', ({ kind, topic }) => kind === 'signature' && topic === undefined);
  // A header such as "Popularity" says that its numbers are not tempos.
  guessRole(
    'bpm',
    (column) =>
      /^$|^ti?empo\b/i.test(column.header) && column.topic !== 'duration' && hasTempoValues(column),
  );

  for (const column of getUnassigned()) {
    const isNote = column.header === '' && (column.kind === 'text' || column.kind === 'key');
    if (isNote) Object.assign(column, { role: 'notes', isGuessed: true });
  }
}

/** Assigns roles by `headers`, then fills the missing ones by what the columns hold. */
export function inferColumns(
  headers: readonly string[],
  columnValues: readonly string[][],
): TableColumn[] {
  const candidates = columnValues.map((cells, index): Candidate => {
    const header = headers[index] ?? '';
    const values = cells.filter((cell) => getCellKind(cell) !== 'empty');
    const [topic, kind] = [getHeaderTopic(header), getColumnKind(values)];
    return { header, topic, kind, values, role: 'ignored', isGuessed: false };
  });

  const nameColumn = findNameByHeader(candidates);
  for (const column of candidates) {
    column.role = column === nameColumn ? 'name' : getRoleFromHeader(column);
  }
  for (const role of ['bpm', 'signature', 'tempoUnit', 'segue'] as const) {
    resolveDuplicates(candidates, role);
  }
  guessMissingRoles(candidates);
  return candidates.map(({ header, role, isGuessed }) => ({ header, role, isGuessed }));
}
