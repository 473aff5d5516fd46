import type { ProjectMaterial } from '@kids-stem/domain';
import { capitalizeText } from '../../ui/format-text';
import { getMaterialName } from '../materials/material-text';

/** Returns one sentence for each substitute that fills `material`, with the project's note on it. */
export function listSubstituteNotes(material: ProjectMaterial): string[] {
  return material.allocations
    .filter(({ materialId }) => materialId !== material.materialId)
    .map(({ materialId, note }) => {
      const sentence = `${capitalizeText(getMaterialName(materialId))} instead of ${material.name}.`;
      return note === null ? sentence : `${sentence} ${note}`;
    });
}
