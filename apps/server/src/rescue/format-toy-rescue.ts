import {
  formatStepImageKey,
  getMaterial,
  type ToyRescue,
  type ToyTemplate,
} from '@kids-stem/domain';
import type { AppDependencies } from '../dependencies';
import { createSignedUrl } from '../media/signed-urls';
import type { ToyRescueRow } from './rescue-repository';
import { isDisassemblyAllowed } from './rescue-rules';

function removeDisassemblyContent({
  toyType,
  hazards,
  recyclingGuidance,
}: ToyTemplate): ToyTemplate {
  return {
    toyType,
    hazards,
    recyclingGuidance,
    toolIds: [],
    symptoms: [],
    steps: [],
    reassemblySteps: [],
    reusableParts: [],
  };
}

/** The only function that copies a template's content into a response. */
export function formatToyRescue(
  { config, catalog, clock }: AppDependencies,
  row: ToyRescueRow,
): ToyRescue {
  const fullTemplate = catalog.toyTemplates[row.toyType];
  const template = isDisassemblyAllowed(row)
    ? fullTemplate
    : removeDisassemblyContent(fullTemplate);

  return {
    id: row.id,
    toyName: row.toyName,
    toyType: row.toyType,
    imageKey: row.imageKey,
    hazards: template.hazards,
    isHazardChecked: row.isHazardChecked,
    stopConditions: row.stopConditions,
    toolIds: template.toolIds,
    symptoms: template.symptoms,
    symptom: row.symptom,
    steps: template.steps.map(({ text }) => text),
    stepDetails: template.steps.map((step, stepIndex) => {
      const imageKey = formatStepImageKey('toys', row.toyType, stepIndex + 1);
      return { ...step, imageKey, imageUrl: createSignedUrl(config, imageKey, clock.now()) };
    }),
    reassemblySteps: template.reassemblySteps,
    candidateParts: template.reusableParts.map((part) => {
      const { name, category } = getMaterial(part.materialId);
      return { ...part, name, category };
    }),
    recyclingGuidance: template.recyclingGuidance,
    decision: row.decision,
    createdAt: row.createdAt,
  };
}
