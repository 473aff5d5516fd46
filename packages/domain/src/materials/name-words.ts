export function parseWordList(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const LENGTH_UNITS = parseWordList(`
  mm cm m in inch ft foot feet yd yard meter metre centimeter centimetre millimeter millimetre
`);

/** Units of volume, mass, voltage, value and grade. */
export const OTHER_UNITS = parseWordList(`
  ml cl l lt ltr liter litre fl oz ounce pint gallon g gram kg lb gsm v volt p pence cent ply
`);

/** Numbers that sizes spell out, as in "two-liter bottle". */
export const SIZE_NUMBER_WORDS = parseWordList('half one two three six nine twelve');

/** The word before "of" in "2 rolls of tape" or "3 meters of string". */
export const CONTAINER_WORDS: ReadonlySet<string> = new Set([
  ...LENGTH_UNITS,
  ...OTHER_UNITS,
  ...parseWordList(`
    bag ball bit bottle box bunch bundle couple deck dozen handful hundred jar length load lot lump pack packet
    pad pair piece pile pot ream reel roll scrap set sheet spool square stack stick strip
    tin ton tub tube
  `),
]);

/** Words that start a trailing description, as in "motor from an old car". */
export const CLAUSE_WORDS: ReadonlySet<string> = new Set(['for', 'from', 'with', 'without']);

/** Nouns whose material depends on their origin or purpose, as in "bottle from wine". */
export const GENERIC_NOUNS: ReadonlySet<string> = new Set(
  parseWordList('bag block bottle bulb cap cup lid magnet tube wheel'),
);

/** Words that rarely change which material a name means. */
export const NEUTRAL_WORDS: ReadonlySet<string> = new Set([
  ...LENGTH_UNITS,
  ...OTHER_UNITS,
  ...SIZE_NUMBER_WORDS,
  ...parseWordList(`
    a an the my our some few several many more extra very about and by x size sized count dozen
    red orange yellow green blue purple pink brown black white gray grey silver gold golden dark
    pale bright neon rainbow color colour colored coloured colorful colourful multicolored clear
    transparent shiny sparkly glittery striped stripy spotty plain blank
    big large huge giant jumbo medium small little tiny mini long short tall wide narrow thick thin
    round square flat heavy strong soft hard smooth straight bendy stretchy sharp blunt
    old new used unused spare leftover recycled empty clean washed dry loose bent
    regular normal ordinary standard assorted mixed disposable reusable alkaline duracell energizer
    craft drinking kid piece sheet scrap strip roll pack
  `),
]);
