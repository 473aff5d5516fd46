import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nameSchema } from '../entities/fields';
import { materials } from './materials';
import { parseItemText } from './parse-item-text';

describe('parseItemText', () => {
  it.each([
    ['rubber band ×4', 'rubber-band', 4],
    ['4 Elastic Bands', 'rubber-band', 4],
    ['ruber bands x4', 'rubber-band', 4],
    ['  RUBBERBAND  ', 'rubber-band', 1],
    ['two loo rolls', 'cardboard-tube', 2],
    ['empty toilet paper roll', 'cardboard-tube', 1],
    ['cereal box', 'cardboard-box', 1],
    ['cardbord', 'cardboard-sheet', 1],
    ['lolly sticks (12)', 'craft-stick', 12],
    ['3x paper cups', 'paper-cup', 3],
    ['paper-clips', 'paper-clip', 1],
    ['a red balloon', 'balloon', 1],
    ['tin foil', 'aluminum-foil', 1],
    ['tin can', 'metal-can', 1],
    ['2 liter soda bottle', 'plastic-bottle', 1],
    ['500ml water bottle', 'plastic-bottle', 1],
    ['water bottle caps', 'bottle-cap', 1],
    ['clothes pegs', 'clothespin', 1],
    ['2 AA batteries', 'battery-aa', 2],
    ['CR2032', 'button-cell', 1],
    ['button battery', 'button-cell', 1],
    ['buttons', 'button', 1],
    ['old DVD', 'cd', 1],
    ['a dozen straws', 'straw', 12],
    ['half a dozen corks', 'cork', 6],
    ['2 dozen beads', 'bead', 24],
    ['twenty-four marbles', 'marble', 24],
    ['two hundred and fifty beads', 'bead', 250],
    ['a couple of corks', 'cork', 2],
    ['a few straws', 'straw', 1],
    ['about 20 coins', 'coin', 20],
    ['a pair of chopsticks', 'chopstick', 2],
    ['2 pairs of scissors', 'scissors', 2],
    ['3 rolls of tape', 'tape', 3],
    ['5 pieces of paper', 'paper', 5],
    ['2 packs of 10 straws', 'straw', 20],
    ['12-pack straws', 'straw', 12],
    ['x4 straws', 'straw', 4],
    ['(5) straws', 'straw', 5],
    ['5: straws', 'straw', 5],
    ['20+ straws', 'straw', 20],
    ['4straws', 'straw', 4],
    ['straws 13', 'straw', 13],
    ['straws: 6', 'straw', 6],
    ['straws - 6', 'straw', 6],
    ['straws, 6', 'straw', 6],
    ['straws qty 6', 'straw', 6],
    ['straws 6 pcs', 'straw', 6],
    ['straws * 6.', 'straw', 6],
    ['box 4', 'cardboard-box', 4],
    ['• 3 corks', 'cork', 3],
    ['1. 3 corks', 'cork', 3],
    ['straws ｘ１２', 'straw', 12],
    ['4\u00A0paper\u200B cups', 'paper-cup', 4],
    ['two-liter bottle', 'plastic-bottle', 1],
    ['1.5 L bottle', 'plastic-bottle', 1],
    ['1,5l bottle', 'plastic-bottle', 1],
    ['4 x 500ml bottles', 'plastic-bottle', 4],
    ['two 2 liter bottles', 'plastic-bottle', 2],
    ['30 cm ruler', 'ruler', 1],
    ['12” ruler', 'ruler', 1],
    ['3 meters of string', 'string', 1],
    ['2x4 lego bricks', 'building-brick', 1],
    ['lego 2 x 4', 'building-brick', 1],
    ['lego 2x4 x10', 'building-brick', 10],
    ['A4 paper x 10', 'paper', 10],
    ['#2 pencil', 'pencil', 1],
    ['10p coins x3', 'coin', 3],
    ['9 volt battery', 'battery-9v', 1],
    ['CR 2032', 'button-cell', 1],
    ['2032 battery', 'button-cell', 1],
    ['CR2032 x2', 'button-cell', 2],
    ['I have 3 straws', 'straw', 3],
    ['we’ve got at least 6 straws', 'straw', 6],
    ['10ish straws', 'straw', 10],
    ['10 or so straws', 'straw', 10],
    ['straws x10?', 'straw', 10],
    ['straws (20, bendy)', 'straw', 20],
    ['straws x 20 (paper)', 'straw', 20],
    ['2 pairs chopsticks', 'chopstick', 4],
    ['3 red and 2 blue balloons', 'balloon', 5],
    ['box with 4 flaps', 'cardboard-box', 1],
    ['4 by 6 index cards', 'card-stock', 1],
    ['12 egg carton', 'egg-carton', 1],
    ['half dozen egg box', 'egg-carton', 1],
    ['12 egg cartons', 'egg-carton', 12],
    ['2xAA battery holder', 'battery-holder', 1],
    ['2 AA battery holders', 'battery-holder', 2],
  ])('parses "%s" as %s with quantity %i', (text, materialId, quantity) => {
    expect(parseItemText(text)).toMatchObject({ ok: true, materialId, quantity });
  });

  it.each([
    'strawberry',
    'carrot',
    'Élastique à cheveux',
    'glitter unicorn 🦄',
    '👩‍🔬',
    'Apollo 13',
    '3D glasses',
    '1000 piece puzzle',
    'Xbox 360',
    'tennis ball',
    '輪ゴム',
    '<b>glitter</b>',
  ])('keeps the unknown name "%s" as typed', (name) => {
    expect(parseItemText(name)).toEqual({
      ok: true,
      name,
      quantity: 1,
      hasQuantity: false,
      materialId: null,
    });
  });

  it.each(['3 Pine Cones', 'Pine Cones ×3', 'three Pine Cones', '3 - Pine Cones'])(
    'separates the quantity from the unknown name in "%s"',
    (text) => {
      expect(parseItemText(text)).toMatchObject({
        name: 'Pine Cones',
        quantity: 3,
        hasQuantity: true,
      });
    },
  );

  it('returns the material name for a synonym', () => {
    expect(parseItemText('4 Elastic Bands')).toMatchObject({ name: 'rubber band' });
  });

  it('keeps the typed name of a banned item', () => {
    expect(parseItemText('2 tea lights')).toMatchObject({
      name: 'tea lights',
      materialId: 'flame-source',
    });
  });

  it.each([
    'straws x0',
    'straws x1000',
    '1,000 straws',
    'a thousand straws',
    'zero straws',
    '-3 straws',
    'straws x−3',
    '2.5 straws',
    '1/2 straw',
    '3-4 straws',
    'straws (3 or 4)',
    '2 straws x4',
  ])('returns invalid_quantity for "%s"', (text) => {
    expect(parseItemText(text)).toEqual({ ok: false, error: 'invalid_quantity' });
  });

  it.each(['', ' \u00A0\u200B', '4', 'x4', '...'])('returns empty_name for "%s"', (text) => {
    expect(parseItemText(text)).toEqual({ ok: false, error: 'empty_name' });
  });

  it('accepts a name of 60 code points beside a quantity', () => {
    expect(parseItemText(`${'🦄'.repeat(60)} x2`)).toMatchObject({ ok: true, quantity: 2 });
  });

  it.each([61, 100_000])('returns name_too_long for %i characters', (length) => {
    expect(parseItemText('z'.repeat(length))).toEqual({ ok: false, error: 'name_too_long' });
  });

  it('parses any count before any plural name', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...materials),
        fc.integer({ min: 2, max: 999 }),
        (material, quantity) => {
          expect(parseItemText(`${quantity} ${material.pluralName}`)).toMatchObject({
            materialId: material.id,
            quantity,
          });
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('returns a name that nameSchema accepts for any accepted text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const result = parseItemText(text);
        fc.pre(result.ok);
        expect(nameSchema.parse(result.name)).toBe(result.name);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
