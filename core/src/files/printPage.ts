// The setlist for the stage floor. Lengths are in millimetres and fit both A4 and US Letter.
import { clampToRange } from '../clamp';
import type { SetlistContent } from '../setlist/records';
import { DEFAULT_SONG_CONTENT, type SongContent } from '../setlist/song';
import { getTempoSymbol, SEGUE_SYMBOL } from './symbols';

const MAX_SONGS_PER_PAGE = 15;
const LIST_HEIGHT = 216;
const MAX_ROW_HEIGHT = 20;
const FONT_SIZE_PER_ROW_HEIGHT = 0.7;
const PAGE_WIDTH = 180;
/** In ems of the row's font: the position, the tempo and the gaps between them. */
const FIXED_COLUMNS_WIDTH = 3.5;
const SMALL_TEXT_SCALE = 0.5;

const STYLE = `
@page { margin: 12mm; }
body { margin: 0; color: black; background: white; font: 700 6mm/1.05 Helvetica, Arial, sans-serif; }
section + section { break-before: page; page-break-before: always; }
h1 { display: flex; justify-content: space-between; gap: 1em; margin: 0; padding-bottom: 2mm; font: inherit; border-bottom: 0.6mm solid; }
ol { margin: 0; padding: 0; }
li { display: flex; align-items: center; gap: 0.25em; box-sizing: border-box; min-height: ${(1 / FONT_SIZE_PER_ROW_HEIGHT).toFixed(3)}em; border-bottom: 0.2mm solid gray; break-inside: avoid; }
small { font-size: ${SMALL_TEXT_SCALE}em; white-space: nowrap; }
.position { min-width: 1.4em; font-weight: 400; text-align: right; }
.name { flex: 1; min-width: 0; overflow-wrap: anywhere; }
.bpm { min-width: 1.7em; text-align: right; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Estimates the width of bold sans-serif `text` in ems. */
function estimateTextWidth(text: string): number {
  const narrowCount = text.replace(/[^a-zà-ÿ\d\s.,'’()/-]/g, '').length;
  return narrowCount * 0.54 + (text.length - narrowCount) * 0.76;
}

function writeRow(song: SongContent, position: number, fontSize: number): string {
  const name = song.segue ? `${song.name} ${SEGUE_SYMBOL}` : song.name;
  const signature = song.signature === DEFAULT_SONG_CONTENT.signature ? '' : song.signature;
  const meter = `${signature} ${song.tempoNotSet ? '' : getTempoSymbol(song)}`.trim();
  const availableWidth =
    PAGE_WIDTH / fontSize - FIXED_COLUMNS_WIDTH - estimateTextWidth(meter) * SMALL_TEXT_SCALE;
  // A long name shrinks to fit one line; at the smallest size it wraps onto two.
  const fitScale = availableWidth / estimateTextWidth(name);
  const scale = clampToRange(fitScale, { min: Math.min(0.6, fitScale * 1.8), max: 1 });
  return [
    `<li><small class="position">${position}</small>`,
    `<span class="name" style="font-size: ${scale.toFixed(2)}em">${escapeHtml(name)}</span>`,
    `<small>${meter}</small>`,
    `<span class="bpm">${song.tempoNotSet ? '–' : song.bpm}</span></li>`,
  ].join('');
}

/** Spreads the songs evenly over the fewest pages, in the largest type that fits. */
export function writePrintPage({ name, songs }: SetlistContent, language: string): string {
  const pageCount = Math.max(1, Math.ceil(songs.length / MAX_SONGS_PER_PAGE));
  const songsPerPage = Math.ceil(songs.length / pageCount);
  const fontSize = Math.min(MAX_ROW_HEIGHT, LIST_HEIGHT / songsPerPage) * FONT_SIZE_PER_ROW_HEIGHT;
  const title = escapeHtml(name);

  const pages = Array.from({ length: pageCount }, (_, pageIndex) => {
    const startIndex = pageIndex * songsPerPage;
    const rows = songs
      .slice(startIndex, startIndex + songsPerPage)
      .map((song, index) => writeRow(song, startIndex + index + 1, fontSize));
    const pageNumber = pageCount > 1 ? `${pageIndex + 1}/${pageCount}` : '';
    const heading = `<h1><span>${title}</span><span>${pageNumber}</span></h1>`;
    return `<section>${heading}<ol style="font-size: ${fontSize.toFixed(1)}mm">${rows.join('\n')}</ol></section>`;
  });

  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
<body>${pages.join('\n')}</body>
</html>`;
}
