import type { Material } from './material';
import { NEUTRAL_WORDS, parseWordList } from './name-words';

/** The words for each substance, and the materials that work in projects when made of it. */
const SUBSTANCES = [
  {
    words: 'paper card cardboard',
    materialIds: `cardboard-box cardboard-sheet cardboard-tube egg-carton drink-carton paper-bag
      paper-cup paper-plate paper-towel coffee-filter playing-card card-stock tissue-paper straw
      ribbon tape`,
  },
  {
    words: 'plastic nylon',
    materialIds: `plastic-bottle bottle-cap plastic-cup plastic-tub plastic-bag plastic-wrap jar-lid
      spoon fork chopstick toothpick bubble-wrap coat-hanger straw string thread-spool bead button
      pen ruler paper-clip clothespin push-pin battery-holder gear axle pulley propeller toy-wheel
      toy-car building-brick toy-figure`,
  },
  {
    words: 'metal steel brass aluminum aluminium',
    materialIds: `aluminum-foil metal-can jar-lid spoon fork coin coat-hanger bead button ruler
      paper-clip binder-clip clothespin paper-fastener push-pin screw nut washer gear axle pulley
      spring toy-car marble`,
  },
  { words: 'copper', materialIds: 'coin washer wire' },
  {
    words: 'wood wooden bamboo',
    materialIds: `spoon fork chopstick skewer toothpick coat-hanger craft-stick thread-spool bead
      button pencil wooden-dowel ruler clothespin glue axle toy-wheel toy-car toy-figure
      wooden-block twig`,
  },
  { words: 'glass', materialIds: 'glass-jar bead marble pebble' },
  { words: 'cotton', materialIds: 'cotton-ball string yarn thread-spool ribbon fabric stuffing' },
];

export const MATERIAL_IDS_BY_SUBSTANCE_WORD: ReadonlyMap<string, string[]> = new Map(
  SUBSTANCES.flatMap(({ words, materialIds }) =>
    parseWordList(words).map((word) => [word, parseWordList(materialIds)]),
  ),
);

/** Projects run on two cells, which cannot drive a part that is rated for 10 V or more. */
const HIGH_VOLTAGE = /\b\d\d+ (v|volt)\b/;

/** Wording that is neutral for other materials, and makes this one a different item. */
const CONFLICTS_BY_MATERIAL_ID: Partial<Record<string, RegExp>> = {
  'battery-aa': /\b(flat|empty)\b/,
  'battery-aaa': /\b(flat|empty)\b/,
  'battery-holder': /\b[13468] (x )?aaa?\b/,
  'cardboard-box': /\b(clear|transparent)\b/,
  'cardboard-tube': /\b(clear|transparent|bendy)\b/,
  cork: /\b(sheet|roll|strip)\b/,
  eraser: /\b(sheet|piece|strip|scrap|roll)\b/,
  led: /\b(strip|roll)\b/,
  'light-bulb': /\b(big|large|huge|regular|normal|ordinary|standard)\b/,
  nut: /\b(mixed|bag of|packet of) nut$/,
  'paper-cup': /\b(reusable|transparent)\b/,
  'plastic-bag': /\breusable\b/,
  wire: /\b(craft|silver|gold)\b/,
};

/** Returns true when `word` can describe `material` without making it a different item. */
export function isModifier(word: string, material: Material): boolean {
  if (NEUTRAL_WORDS.has(word) || /^\d/.test(word)) return true;
  return MATERIAL_IDS_BY_SUBSTANCE_WORD.get(word)?.includes(material.id) ?? false;
}

/** Returns true when `words` exclude `material`: a "sheet of rubber" is not an eraser. */
export function hasConflict(words: string[], material: Material): boolean {
  const text = words.join(' ');
  return HIGH_VOLTAGE.test(text) || (CONFLICTS_BY_MATERIAL_ID[material.id]?.test(text) ?? false);
}
