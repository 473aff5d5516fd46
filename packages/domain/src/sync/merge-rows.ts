import type { ActiveProject } from '../entities/active-project';
import type { Part } from '../entities/part';

function isNewer(row: { updatedAt: string }, otherRow: { updatedAt: string }): boolean {
  return Date.parse(row.updatedAt) > Date.parse(otherRow.updatedAt);
}

/** The latest `updatedAt` wins. Returns `storedRow` itself when `change` has no effect. */
export function mergePart(storedRow: Part, change: Part): Part {
  return isNewer(change, storedRow) ? change : storedRow;
}

/** Copies into `newerRow` the results that only `olderRow` has. */
function combineCompletions(newerRow: ActiveProject, olderRow: ActiveProject): ActiveProject {
  const { photoKey, note, predictedValue, measurements, completedAt } = olderRow;
  const missingResults: Partial<ActiveProject> = {};
  if (photoKey && !newerRow.photoKey) missingResults.photoKey = photoKey;
  if (note && !newerRow.note) missingResults.note = note;
  if (predictedValue !== null && newerRow.predictedValue === null) {
    missingResults.predictedValue = predictedValue;
  }
  if (measurements.length > 0 && newerRow.measurements.length === 0) {
    missingResults.measurements = measurements;
  }
  if (Object.keys(missingResults).length === 0) return newerRow;
  // Keep the older `completedAt`, so that a further change from the same device is combined too.
  return { ...newerRow, ...missingResults, completedAt };
}

/**
 * Gives the same row in either arrival order, and `storedRow` itself when `change` has no effect.
 *
 * 1. `completed` beats `active` and `abandoned`, deleted or not. A tombstone keeps its row's
 *    status, so only a device that holds the completed row can delete it.
 * 2. Otherwise the latest `updatedAt` wins.
 * 3. Two values of `completedAt` mean that two devices completed the project independently. The
 *    photo, note and challenge results of the older row then fill those that the newer row lacks.
 */
export function mergeActiveProject(storedRow: ActiveProject, change: ActiveProject): ActiveProject {
  const isStoredRowCompleted = storedRow.status === 'completed';
  const isChangeCompleted = change.status === 'completed';
  if (isStoredRowCompleted !== isChangeCompleted) return isChangeCompleted ? change : storedRow;

  const [newerRow, olderRow] = isNewer(change, storedRow)
    ? [change, storedRow]
    : [storedRow, change];
  const areIndependentCompletions =
    isChangeCompleted &&
    newerRow.completedAt !== olderRow.completedAt &&
    !newerRow.deletedAt &&
    !olderRow.deletedAt;
  return areIndependentCompletions ? combineCompletions(newerRow, olderRow) : newerRow;
}
