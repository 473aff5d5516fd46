import { areSeparate, type Box, getHeight, getWidth, projectBox, type ScoredBox } from './boxes';
import { getBestScore, normalizeScores } from './class-scores';
import { embedRegions } from './embed-regions';
import type { MaterialClassifier } from './material-classifier';
import type { Photo } from './photo';
import { findMostProbableRegion, groupByClass, type Region } from './regions';
import type { VisionModels } from './vision-models';

interface Container {
  box: ScoredBox;
  containerId: string;
  attachmentId: string;
}

/** The localizer puts a container and the material at its opening in one box. */
const ATTACHMENT_ID_BY_CONTAINER_ID: Record<string, string> = {
  'plastic-bottle': 'bottle-cap',
  'plastic-cup': 'straw',
  'paper-cup': 'straw',
};

const MIN_ATTACHMENT_PROBABILITY = 0.3;

/** Each container costs two encoder runs. */
const MAX_CONTAINER_COUNT = 4;

/** The ends of an upright and of a lying container, in fractions of its box. */
const VERTICAL_ENDS: Box[] = [
  { left: 0.14, top: 0, right: 0.86, bottom: 0.27 },
  { left: 0.14, top: 0.73, right: 0.86, bottom: 1 },
];
const HORIZONTAL_ENDS: Box[] = VERTICAL_ENDS.map(({ left, top, right, bottom }) => ({
  left: top,
  top: left,
  right: bottom,
  bottom: right,
}));

/** Classifies both ends of each container in `detections` to find its attached material. */
export async function findAttachments(
  photo: Photo,
  detections: Region[],
  models: VisionModels,
  classifier: MaterialClassifier,
): Promise<Region[]> {
  const attachments: Region[] = [];
  for (const container of listContainers(detections).slice(0, MAX_CONTAINER_COUNT)) {
    const { box, containerId, attachmentId } = container;
    const ends = getHeight(box) > getWidth(box) ? VERTICAL_ENDS : HORIZONTAL_ENDS;
    const endBoxes = ends.map((end) => ({ ...projectBox(end, box), score: box.score }));
    const endRegions = (await embedRegions(photo, endBoxes, models)).map((end) => ({
      box: end.box,
      // Each end also shows the container, so that class is excluded.
      scores: normalizeScores(
        classifier
          .classifyEmbedding(end.embedding)
          .filter(({ classId }) => classId !== containerId),
      ),
    }));
    const bestEnd = findMostProbableRegion(endRegions, attachmentId);
    const { classId, probability } = getBestScore(bestEnd.scores);
    if (classId === attachmentId && probability >= MIN_ATTACHMENT_PROBABILITY)
      attachments.push(bestEnd);
  }
  return attachments;
}

/** Omits a container whose attachment is already among `detections`. */
function listContainers(detections: Region[]): Container[] {
  const detectionsByClassId = groupByClass(detections);
  return detections.flatMap(({ box, scores }) => {
    const containerId = getBestScore(scores).classId;
    const attachmentId = ATTACHMENT_ID_BY_CONTAINER_ID[containerId];
    if (attachmentId === undefined) return [];
    const isDetected = detectionsByClassId
      .get(attachmentId)
      ?.some((other) => !areSeparate(other.box, box));
    return isDetected ? [] : [{ box, containerId, attachmentId }];
  });
}
