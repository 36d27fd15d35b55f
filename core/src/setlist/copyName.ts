import { countCodePoints, truncateCodePoints } from '../text/sanitize';

const COPY_SUFFIX = / \(\d{1,3}\)$/;

/** Returns `name` with the lowest suffix, from " (2)", that no entry of `siblings` uses. */
export function createCopyName(
  name: string,
  siblings: readonly { name: string }[],
  maxLength: number,
): string {
  const usedNames = new Set(siblings.map((sibling) => sibling.name));
  const baseName = name.replace(COPY_SUFFIX, '');
  for (let copyNumber = 2; ; copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const copyName = truncateCodePoints(baseName, maxLength - countCodePoints(suffix)) + suffix;
    if (!usedNames.has(copyName)) return copyName;
  }
}
