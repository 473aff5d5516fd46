import { describe, expect, it } from 'vitest';
import { searchParts } from './search-parts';

describe('searchParts', () => {
  it.each([
    ['Élastique à cheveux', 'ELASTIQUE'],
    ['rubber band', 'elastic'],
    ['loo rolls', 'cardboard tube'],
    ['rubber band', 'band rub'],
    ['balloon', 'baloon'],
    ['Grandma’s spools', "grandma's"],
    ['unicorn 🦄', '🦄'],
    ['straw', ''],
  ])('matches "%s" with the query "%s"', (name, query) => {
    expect(searchParts([{ name }], query)).toEqual([{ name }]);
  });

  it.each([
    ['straw', 'strawberry'],
    ['paper clip', 'elastic'],
    ['rubber duck', 'band rub'],
    ['straw', '4'],
    ['straw', '🦄'],
  ])('does not match "%s" with the query "%s"', (name, query) => {
    expect(searchParts([{ name }], query)).toEqual([]);
  });

  it('returns each match once, in the order of the parts', () => {
    const parts = ['rubber band', 'cork', 'hair elastic', 'elastic band'].map((name) => ({ name }));

    expect(searchParts(parts, 'elastic')).toEqual([parts[0], parts[2], parts[3]]);
  });
});
