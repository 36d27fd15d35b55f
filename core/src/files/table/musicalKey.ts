/** Regular expression source for a key in letters or solfège: "F#m", "Bb major", "Sol min". */
export const KEY_SOURCE = String.raw`(?:[A-G]|Do|R[eé]|Mi|Fa|Sol|La|Si|DO|RE|MI|FA|SOL|LA|SI)[#b♯♭]?(?: ?(?:[Mm](?:aj(?:or|eur)?|in(?:ore?|eur)?|agg(?:iore)?|ayor|enor)?)|-)?`;

const KEY = new RegExp(`^${KEY_SOURCE}$`);

export function isMusicalKey(text: string): boolean {
  return KEY.test(text);
}
