import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isBannedMaterial, materials } from './materials';
import { MATERIAL_IDS_BY_SUBSTANCE_WORD } from './modifiers';
import { resolveMaterial } from './resolve-material';

const bannedMaterials = materials.filter(({ id }) => isBannedMaterial(id));
const allowedMaterials = materials.filter(({ id }) => !isBannedMaterial(id));

describe('resolveMaterial', () => {
  it.each(materials)('resolves the name, plural and synonyms of $id', (material) => {
    const names = [material.name, material.pluralName, ...material.synonyms];

    expect(names.filter((name) => resolveMaterial(name) !== material)).toEqual([]);
  });

  it.each([
    ['baloons', 'balloon'],
    ['sissors', 'scissors'],
    ['plastik bottel', 'plastic-bottle'],
    ['pencels', 'pencil'],
    ['popsicle stiks', 'craft-stick'],
    ['paperclps', 'paper-clip'],
    ['news paper', 'newspaper'],
    ['pennies', 'coin'],
    ['kid’s scissors', 'scissors'],
    ['wooden pegs', 'clothespin'],
    ['plastic spoons', 'spoon'],
    ['paper straws', 'straw'],
    ['box of paper clips', 'paper-clip'],
    ['motor from an old toy car', 'dc-motor'],
    ['bottle with cap', 'plastic-bottle'],
    ['straws (bendy)', 'straw'],
    ['Hot Wheels', 'toy-car'],
    ['Matchbox cars', 'toy-car'],
    ['🎈 balloon', 'balloon'],
    ['tiny AAA batteries', 'battery-aaa'],
    ['tooth picks', 'toothpick'],
    ['brown bags', 'paper-bag'],
    ['old deck of cards', 'playing-card'],
    ['cups (plastic)', 'plastic-cup'],
    ['box, cereal', 'cardboard-box'],
    ['cups made from plastic', 'plastic-cup'],
    ['box for eggs', 'egg-carton'],
    ['paper for baking', 'baking-paper'],
    ['lids from milk bottles', 'bottle-cap'],
    ['wheels from an old toy truck', 'toy-wheel'],
  ])('resolves "%s" to %s', (name, expectedMaterialId) => {
    expect(resolveMaterial(name)?.id).toBe(expectedMaterialId);
  });

  it.each([
    'balloon pump',
    'tape measure',
    'glue gun',
    'pencil sharpener',
    'hair band',
    'rubber duck',
    'glass bottle',
    'metal box',
    'plastic jar',
    'can of beans',
    'piece of cake',
    'battery',
    'bread',
    'pepper',
    'corn',
    'battle',
    'cartoon',
    'paperback',
    'toy lion',
    'math book',
    'match game',
    '9V motor',
    '12v motor',
    'steel wool',
    'metal straws',
    'copper tape',
    'craft wire',
    'clear tube',
    'reusable coffee cup',
    'sheet of rubber',
    'mixed nuts',
    'LED strip',
    '4 AA battery holder',
    'dead AA batteries',
    'broken motor',
    'bottle from wine',
    'caps for pens',
    'bottle (glass)',
    'paper, scissors',
    'paper and cardboard',
    'constructor',
    '',
  ])('returns null for "%s"', (name) => {
    expect(resolveMaterial(name)).toBeNull();
  });

  it.each([
    ['cr-2025', 'button-cell'],
    ['LR44 from a toy', 'button-cell'],
    ['lithium coin batteries', 'button-cell'],
    ['buton batery', 'button-cell'],
    ['LED with coin cell', 'button-cell'],
    ['small round fridge magnets', 'small-magnet'],
    ['5mm magnets', 'small-magnet'],
    ['magnetic beads', 'small-magnet'],
    ['rechargable AA batteries', 'lithium-battery'],
    ['Li-ion pack', 'lithium-battery'],
    ['battery (9-volt)', 'battery-9v'],
    ['blue water beads', 'water-bead'],
    ['birthday candles', 'flame-source'],
    ['box of matches', 'flame-source'],
    ['laser pen', 'laser-pointer'],
    ['little silver battery', 'button-cell'],
    ['3v coin', 'button-cell'],
    ['card with battery', 'button-cell'],
    ['LED tea lights', 'button-cell'],
    ['magnet from a speaker', 'small-magnet'],
    ['wire from a lamp', 'mains-cable'],
    ['240v motor', 'mains-cable'],
    ['phone charger wire', 'mains-cable'],
  ])('resolves "%s" to the banned material %s', (name, expectedMaterialId) => {
    expect(resolveMaterial(name)?.id).toBe(expectedMaterialId);
  });

  it.each([...MATERIAL_IDS_BY_SUBSTANCE_WORD])(
    'lists only known materials for "%s"',
    (_word, materialIds) => {
      expect(allowedMaterials.map(({ id }) => id)).toEqual(expect.arrayContaining(materialIds));
    },
  );

  it('never resolves a name that mentions a banned material to an allowed one', () => {
    const bannedNames = fc.constantFrom(...bannedMaterials.map(({ name }) => name));
    const allowedNames = fc.constantFrom(...allowedMaterials.map(({ name }) => name));
    const separators = fc.constantFrom(' ', ' with ', ' from ', ' and ', ', ');

    fc.assert(
      fc.property(bannedNames, allowedNames, separators, (bannedName, allowedName, separator) => {
        expect(bannedMaterials).toContain(resolveMaterial(bannedName + separator + allowedName));
        expect(bannedMaterials).toContain(resolveMaterial(allowedName + separator + bannedName));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
