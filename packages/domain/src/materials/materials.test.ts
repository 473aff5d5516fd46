import { describe, expect, it } from 'vitest';
import {
  getMaterial,
  getMaterialWarning,
  isBulkMaterial,
  materialIdSchema,
  materials,
} from './materials';

describe('materials', () => {
  it('has unique ids', () => {
    expect(new Set(materials.map(({ id }) => id)).size).toBe(materials.length);
  });

  it('rejects an unknown materialId with a message that names it', () => {
    expect(() => getMaterial('moon-rock')).toThrow('received moon-rock');
    expect(() => materialIdSchema.parse('moon-rock')).toThrow('received moon-rock');
  });

  it.each([
    ['string', true],
    ['aluminum-foil', true],
    ['paper', true],
    ['straw', false],
    [null, false],
  ])('returns isBulkMaterial(%s) as %s', (materialId, expected) => {
    expect(isBulkMaterial(materialId)).toBe(expected);
  });
});

describe('getMaterialWarning', () => {
  it('returns the ban warning for a banned material', () => {
    expect(getMaterialWarning('water-bead')).toContain('No project uses them');
  });

  it.each(['coin', 'washer'])('returns the button cell check for %s', (materialId) => {
    expect(getMaterialWarning(materialId)).toContain('not a button cell');
  });

  it('returns null for any other material', () => {
    expect(getMaterialWarning('straw')).toBeNull();
  });
});
