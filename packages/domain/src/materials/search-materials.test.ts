import { describe, expect, it } from 'vitest';
import { isBannedMaterial, materials } from './materials';
import { searchMaterials } from './search-materials';

function searchMaterialIds(query: string) {
  return searchMaterials(query).map(({ id }) => id);
}

describe('searchMaterials', () => {
  it('returns every material that is not banned for an empty query', () => {
    const expectedIds = materials.map(({ id }) => id).filter((id) => !isBannedMaterial(id));

    expect(searchMaterialIds(' ').sort()).toEqual(expectedIds.sort());
  });

  it('orders common materials first for an empty query', () => {
    expect(searchMaterialIds('').slice(0, 3)).toEqual(['paper', 'cardboard-box', 'cardboard-tube']);
  });

  it.each([
    ['rubb', 'rubber-band'],
    ['4 rubb', 'rubber-band'],
    ['ruber bands x4', 'rubber-band'],
    ['paperc', 'paper-cup'],
    ['loo r', 'cardboard-tube'],
    ['straws x0', 'straw'],
    ['CR2032', 'button-cell'],
  ])('ranks first for "%s" the material %s', (query, expectedMaterialId) => {
    expect(searchMaterialIds(query)[0]).toBe(expectedMaterialId);
  });

  it('returns no material for an unknown name', () => {
    expect(searchMaterialIds('strawberry')).toEqual([]);
  });
});
