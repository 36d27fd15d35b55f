/** Joins the parts that are in force into one line, such as "8 bars · 120 BPM". */
export function joinSummary(parts: readonly (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
