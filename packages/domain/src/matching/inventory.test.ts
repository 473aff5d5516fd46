import { describe, expect, it } from 'vitest';
import type { MatchPart } from '../api/projects';
import { buildInventory } from './inventory';

const part: MatchPart = { id: 'part-1', name: 'straw', quantity: 3, condition: 'good' };
const deletedAt = '2027-01-01T00:00:00Z';

describe('buildInventory', () => {
  it('sums items and parts that resolve to one material', () => {
    const items = [{ name: 'Drinking straws', quantity: 2 }];

    expect(buildInventory({ items, parts: [part] }).get('straw')).toBe(5);
  });

  it('counts an item once when it is saved as a part', () => {
    const items = [{ name: 'straw', quantity: 3, partId: part.id }];

    expect(buildInventory({ items, parts: [part] }).get('straw')).toBe(3);
  });

  it('counts an item whose part is deleted', () => {
    const items = [{ name: 'straw', quantity: 2, partId: part.id }];

    expect(buildInventory({ items, parts: [{ ...part, deletedAt }] }).get('straw')).toBe(2);
  });

  it('counts a worn part', () => {
    expect(
      buildInventory({ items: [], parts: [{ ...part, condition: 'worn' }] }).get('straw'),
    ).toBe(3);
  });

  it.each<Partial<MatchPart>>([
    { condition: 'damaged' },
    { deletedAt },
    { name: 'CR2032' },
    { name: 'strawberry' },
  ])('excludes a part with %o', (overrides) => {
    expect(buildInventory({ items: [], parts: [{ ...part, ...overrides }] }).size).toBe(0);
  });
});
