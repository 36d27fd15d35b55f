/** True when an empty line or row follows `lines[index]` and another line comes after it. */
export function hasGapAfter(lines: readonly { lineNumber: number }[], index: number): boolean {
  return (lines[index + 1]?.lineNumber ?? 0) > (lines[index]?.lineNumber ?? Infinity) + 1;
}

/** True when a gap separates `lines[index]` from two or more lines that have none between them. */
export function isSetApart(lines: readonly { lineNumber: number }[], index: number): boolean {
  return lines.length > index + 2 && hasGapAfter(lines, index) && !hasGapAfter(lines, index + 1);
}
