import Papa from 'papaparse';

import type { SetlistContent } from '../../setlist/records';
import type { SongContent } from '../../setlist/song';
import { getTempoSymbol, SEGUE_SYMBOL } from '../symbols';
import { FORMULA_START } from './parseRows';

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

const CELL_WRITERS = {
  name: (song: SongContent) => song.name,
  bpm: (song: SongContent) => (song.tempoNotSet ? '' : song.bpm),
  signature: (song: SongContent) => song.signature,
  tempoUnit: getTempoSymbol,
  segue: (song: SongContent) => (song.segue ? SEGUE_SYMBOL : ''),
  notes: (song: SongContent) => song.notes,
};

type CsvField = keyof typeof CELL_WRITERS;

export interface CsvLocale {
  language: string;
  getHeader: (field: CsvField) => string;
}

export function writeCsv({ songs }: SetlistContent, { language, getHeader }: CsvLocale): string {
  const fields = Object.keys(CELL_WRITERS) as CsvField[];
  const data = songs.map((song) => fields.map((field) => CELL_WRITERS[field](song)));
  // Where the comma is the decimal separator, spreadsheets expect semicolons.
  const delimiter = language === 'en' ? ',' : ';';
  const options = { delimiter, escapeFormulae: FORMULA_START };
  return `${BYTE_ORDER_MARK}${Papa.unparse([fields.map(getHeader), ...data], options)}\r\n`;
}
