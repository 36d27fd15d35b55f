/** "Summer of 69", "Sonata No. 32", "Kite p. 144". */
const ENDS_WITH_CONNECTOR =
  /(^|\s)(of|the|del|dei|de|des|di|du|no\.|n[°º.]|nr\.?|number|n[uú]m[eé]ro|op\.?|vol\.?|part|pt\.?|p\.|(pg|pag)\.?)$/i;
/** "Room 101", "Psalm 91". The noun is the whole name, so "White Room 110" has a tempo. */
const NUMBERED_NOUN =
  /^(route|ruta|highway|interstate|room|studio|apartment|flight|channel|area|psalm|salmo|psaume|hymn|himno|inno|cantique|sonnet|page|patch|preset|track)$/i;
const KNOWN_NAME =
  /\b(route 66|ruta 66|highway 61|studio 54|blink 182|sum 41|level 42|eiffel 65|front 242|old 97|sham 69|articolo 31|ub 40|m 83)$/i;

/** True when `number` is part of the title or band name that ends with `precedingText`. */
export function isPartOfName(precedingText: string, number: string): boolean {
  return (
    ENDS_WITH_CONNECTOR.test(precedingText) ||
    NUMBERED_NOUN.test(precedingText) ||
    KNOWN_NAME.test(`${precedingText} ${number}`)
  );
}
