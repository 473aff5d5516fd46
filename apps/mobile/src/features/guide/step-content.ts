import {
  isBulkMaterial,
  type Project,
  type ProjectMaterial,
  type ProjectStep,
} from '@kids-stem/domain';
import { capitalizeText } from '../../ui/format-text';
import { getMaterialName, getToolName } from '../materials/material-text';
import { listSubstituteNotes } from '../projects/substitutes';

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

/** Returns the step's parts, as the substitutes that the family chose, and then its tools. */
export function listSupplies({ project, step }: StepProps): Supply[] {
  const parts = step.parts.map(({ materialId, quantity }) => {
    const id = findProjectMaterial(project, materialId)?.allocations[0]?.materialId ?? materialId;
    return {
      id,
      name: getMaterialName(id),
      quantity: isBulkMaterial(id) && quantity === 1 ? null : quantity,
    };
  });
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
