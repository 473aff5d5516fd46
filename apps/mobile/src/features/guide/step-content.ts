import {
  isBulkMaterial,
  type Project,
  type ProjectMaterial,
  type ProjectStep,
} from '@kids-stem/domain';
import { capitalizeText } from '../../ui/format-text';
import { getMaterialName, getToolName } from '../materials/material-text';
import { listSubstituteNotes, listUsages, type MaterialUsage } from '../projects/substitutes';

export interface StepProps {
  project: Project;
  step: ProjectStep;
}

/** A part or tool that a step uses. */
export interface Supply {
  /** A material or tool id. */
  id: string;
  name: string;
  /** Null for a tool, and for one unit of a bulk material. */
  quantity: number | null;
}

function findProjectMaterial(project: Project, materialId: string): ProjectMaterial | undefined {
  return project.materials.find((material) => material.materialId === materialId);
}

/** A step that uses only part of a mixed requirement keeps the listed material. */
function applySubstitutes(project: Project, part: MaterialUsage): MaterialUsage[] {
  const material = findProjectMaterial(project, part.materialId);
  if (!material) return [part];
  const usages = listUsages(material);
  if (usages.length === 1) return usages.map(({ materialId }) => ({ ...part, materialId }));
  return part.quantity === material.quantity ? usages : [part];
}

/** Returns the step's parts, as the substitutes that the family chose, and then its tools. */
export function listSupplies({ project, step }: StepProps): Supply[] {
  const parts = step.parts
    .flatMap((part) => applySubstitutes(project, part))
    .map(({ materialId, quantity }) => ({
      id: materialId,
      name: getMaterialName(materialId),
      quantity: isBulkMaterial(materialId) && quantity === 1 ? null : quantity,
    }));
  const tools = step.toolIds.map((id) => ({
    id,
    name: getToolName(id),
    quantity: null,
  }));
  return [...parts, ...tools];
}

export function formatSupply({ name, quantity }: Supply): string {
  return capitalizeText(quantity === null ? name : `${name} ×${quantity}`);
}

export function listStepSubstituteNotes({ project, step }: StepProps): string[] {
  return step.parts
    .flatMap(({ materialId }) => findProjectMaterial(project, materialId) ?? [])
    .flatMap(listSubstituteNotes);
}

/** The caution comes before the action, so that a listening child hears it first. */
export function formatSpokenStep({
  title,
  text,
  adult,
  caution,
  childCaution,
}: ProjectStep): string {
  return [`${title}.`, adult && 'This step needs a grown-up.', childCaution ?? caution, text]
    .filter(Boolean)
    .join(' ');
}
