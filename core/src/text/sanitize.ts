// PostgreSQL rejects NUL and lone surrogates; other control characters have no glyph.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F\uD800-\uDFFF]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point is at most two UTF-16 units, so the first slice bounds the work.
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}

/** Normalizes line ends to LF, removes unstorable characters and truncates to `maxLength`. */
export function sanitizeMultilineText(text: string, maxLength: number): string {
  const storableText = text.replace(/\r\n?/g, '\n').replace(UNSTORABLE_CHARACTERS, '');
  return truncateCodePoints(storableText, maxLength);
}

/** As `sanitizeMultilineText`, for names: also replaces tabs and line ends, and trims. */
export function sanitizeSingleLineText(text: string, maxLength: number): string {
  const singleLine = text.replace(/[\t\r\n]+/g, ' ').replace(UNSTORABLE_CHARACTERS, '');
  return truncateCodePoints(singleLine.trim(), maxLength).trimEnd();
}

/** Removes case and diacritics, so that "Perché" matches "perche". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}
