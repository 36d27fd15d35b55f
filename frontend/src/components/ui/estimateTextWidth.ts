function estimateCharacterWidth(character: string): number {
  if (character === ' ') return 0.26;
  if (/[iljI.,:;'’!|]/.test(character)) return 0.34;
  if (/[ftr()/-]/.test(character)) return 0.44;
  if (/[mwMW@%æœÆŒ]/.test(character) || character > '\u024F') return 1.05;
  return character === character.toUpperCase() ? 0.76 : 0.63;
}

/** Returns an upper estimate for bold text, in ems. Unlike a measurement, it needs no render. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce(
    (width, character) => width + estimateCharacterWidth(character),
    0,
  );
}
