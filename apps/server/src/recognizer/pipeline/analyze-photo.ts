import assert from 'node:assert';

import type { Recognition } from '@kids-stem/domain';

import { buildItems } from './build-items';
import { getBestScore, isMaterialClass, listMaterialIds } from './class-scores';
import { classifyRegions } from './classify-regions';
import { detectPhotoIssue } from './detect-photo-issue';
import { embedRegions } from './embed-regions';
import { findAttachments } from './find-attachments';
import type { MaterialClassifier } from './material-classifier';
import { decodePhoto, getPhotoBox } from './photo';
import { proposeRegions } from './propose-regions';
import { refineEmbeddings } from './refine-embeddings';
import type { Region } from './regions';
import { selectDetections } from './select-detections';
import type { VisionModels } from './vision-models';

const MIN_WHOLE_PHOTO_PROBABILITY = 0.4;

export interface PhotoAnalysis {
  recognition: Recognition;
  /** The materials in descending order of probability for the whole photo as one region. */
  rankedMaterialIds: string[];
}

export async function analyzePhoto(
  image: Uint8Array,
  models: VisionModels,
  classifier: MaterialClassifier,
): Promise<PhotoAnalysis> {
  const photo = await decodePhoto(image);
  const [photoIssue, proposals] = await Promise.all([
    detectPhotoIssue(photo),
    proposeRegions(photo, models),
  ]);
  if (photoIssue === 'dark')
    return { recognition: { items: [], photoIssue }, rankedMaterialIds: [] };

  const photoBox = { ...getPhotoBox(photo), score: 1 };
  const firstViews = await embedRegions(photo, [photoBox, ...proposals], models);
  const [wholePhoto, ...embeddedRegions] = await refineEmbeddings(
    photo,
    firstViews,
    models,
    classifier,
  );
  assert(wholePhoto);
  const photoScores = classifier.classifyEmbedding(wholePhoto.embedding);

  const detections = selectDetections(classifyRegions(embeddedRegions, photoScores, classifier));
  const regions =
    detections.length > 0
      ? [...detections, ...(await findAttachments(photo, detections, models, classifier))]
      : // A close-up of one item, or of a pile, gives the localizer no outline to find.
        [{ box: photoBox, scores: photoScores }].filter(isConfidentMaterial);

  return {
    recognition: { items: buildItems(regions, photoBox), photoIssue },
    rankedMaterialIds: listMaterialIds(photoScores),
  };
}

function isConfidentMaterial({ scores }: Region): boolean {
  const { classId, probability } = getBestScore(scores);
  return isMaterialClass(classId) && probability >= MIN_WHOLE_PHOTO_PROBABILITY;
}
