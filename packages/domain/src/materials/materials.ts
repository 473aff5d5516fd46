import { z } from 'zod';
import { bannedMaterials } from './definitions/banned';
import { craftMaterials } from './definitions/craft';
import { electronicMaterials } from './definitions/electronic';
import { fastenerMaterials } from './definitions/fastener';
import { householdMaterials } from './definitions/household';
import { householdPaperMaterials } from './definitions/household-paper';
import { mechanicalMaterials } from './definitions/mechanical';
import { otherMaterials } from './definitions/other';
import { toyPartMaterials } from './definitions/toy-part';
import type { Material } from './material';

export type { Allergen, Material } from './material';

const BUTTON_CELL_CHECK = 'Adults: check that this is not a button cell battery. They look alike.';

/** Every material, banned ones included. */
export const materials: readonly Material[] = [
  ...householdPaperMaterials,
  ...householdMaterials,
  ...craftMaterials,
  ...fastenerMaterials,
  ...electronicMaterials,
  ...mechanicalMaterials,
  ...toyPartMaterials,
  ...otherMaterials,
  ...bannedMaterials,
];

const materialsById = new Map(materials.map((material) => [material.id, material]));

export const materialIdSchema = z.string().refine((materialId) => materialsById.has(materialId), {
  error: ({ input }) => `materialId must be the id of a material, received ${String(input)}`,
});

export function findMaterial(materialId: string | null | undefined): Material | null {
  return materialsById.get(materialId ?? '') ?? null;
}

/** Throws when `materialId` is unknown. Use `findMaterial` for an id from another app version. */
export function getMaterial(materialId: string): Material {
  const material = findMaterial(materialId);
  if (!material) throw new Error(`materialId must be the id of a material, received ${materialId}`);
  return material;
}

export function isBulkMaterial(materialId: string | null | undefined): boolean {
  return findMaterial(materialId)?.isBulk ?? false;
}

export function isBannedMaterial(materialId: string | null | undefined): boolean {
  return Boolean(findMaterial(materialId)?.banWarning);
}

/** Returns the warning for a banned material, or the button cell check for a round metal one. */
export function getMaterialWarning(materialId: string | null | undefined): string | null {
  const material = findMaterial(materialId);
  return material?.isRoundMetal ? BUTTON_CELL_CHECK : (material?.banWarning ?? null);
}
