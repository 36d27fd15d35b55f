/** Joins the non-empty `parts` into one line, such as "8 bars · 120 BPM". */
export function joinSummary(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
