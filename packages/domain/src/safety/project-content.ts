import type { CatalogProject, CatalogStep } from '../catalog/catalog-project';
import { formatCoverImageKey, formatStepImageKey } from '../entities/image-keys';
import type { ProjectContent, ProjectStep } from '../entities/project';
import { getTool, toolIdSchema } from '../materials/tool-vocabulary';
import { requiresAdult } from './hazard-tags';
import { getHazardNote, listSafetyNotes } from './safety-notes';
import { listStepHazardTags } from './step-hazards';

function joinSentences(sentences: string[]): string | null {
  return sentences.length > 0 ? sentences.join(' ') : null;
}

function deriveStep(project: CatalogProject, step: CatalogStep, stepNumber: number): ProjectStep {
  const { hazards, ...fields } = step;
  const hazardTags = listStepHazardTags(project, step);
  const cautions = hazardTags.map(
    (hazardTag) =>
      hazards.find(({ tag }) => tag === hazardTag)?.caution ?? getHazardNote(hazardTag),
  );
  return {
    ...fields,
    n: stepNumber,
    adult: requiresAdult(hazardTags),
    caution: joinSentences(cautions),
    childCaution: joinSentences(hazards.map(({ childCaution }) => childCaution)),
    imageKey: formatStepImageKey('projects', project.id, stepNumber),
    imageUrl: null,
  };
}

/** Returns the full (Pro) content of `project`. Every `imageUrl` is null. */
export function deriveProjectContent(project: CatalogProject): ProjectContent {
  const { id, requirements, ...fields } = project;
  const steps = project.steps.map((step, stepIndex) => deriveStep(project, step, stepIndex + 1));
  const toolIds = toolIdSchema.options.filter((toolId) =>
    steps.some((step) => step.toolIds.includes(toolId)),
  );
  const hazardTags = project.steps.flatMap((step) => listStepHazardTags(project, step));
  return {
    ...fields,
    adultRequired: requiresAdult(hazardTags),
    coverImageKey: formatCoverImageKey('projects', id),
    tools: toolIds.map((toolId) => getTool(toolId).name),
    toolIds,
    safetyNotes: listSafetyNotes(project, hazardTags),
    steps,
  };
}

/** Withholds the detailed text, `childCaution` and step pictures unless `isPro`. */
export function applyPlan<Content extends Pick<ProjectContent, 'steps'>>(
  content: Content,
  isPro: boolean,
): Content {
  if (isPro) return content;
  const steps = content.steps.map((step) => ({
    ...step,
    text: step.summary,
    childCaution: null,
    imageKey: null,
    imageUrl: null,
  }));
  return { ...content, steps };
}
