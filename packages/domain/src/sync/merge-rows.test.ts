import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { ActiveProject } from '../entities/active-project';
import type { Part } from '../entities/part';
import { mergeActiveProject, mergePart } from './merge-rows';

function buildTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function buildRow(timeMs: number, overrides: Partial<ActiveProject> = {}): ActiveProject {
  return {
    id: 'id',
    projectId: 'project-id',
    status: 'active',
    currentStep: 0,
    startedAt: buildTimestamp(0),
    completedAt: null,
    photoKey: null,
    note: null,
    predictedValue: null,
    measurements: [],
    isSubtractionResolved: false,
    updatedAt: buildTimestamp(timeMs),
    deletedAt: null,
    ...overrides,
  };
}

function buildCompletedRow(timeMs: number, overrides: Partial<ActiveProject> = {}): ActiveProject {
  return buildRow(timeMs, {
    status: 'completed',
    completedAt: buildTimestamp(timeMs),
    ...overrides,
  });
}

describe('mergePart', () => {
  const storedRow = { updatedAt: buildTimestamp(5) } as Part;

  test('returns a change with a later updatedAt', () => {
    const change = { ...storedRow, updatedAt: buildTimestamp(6) };

    expect(mergePart(storedRow, change)).toBe(change);
  });

  test.for([4, 5])('returns the stored row of 5 ms for a change at %i ms', (timeMs) => {
    expect(mergePart(storedRow, { ...storedRow, updatedAt: buildTimestamp(timeMs) })).toBe(
      storedRow,
    );
  });
});

describe('mergeActiveProject', () => {
  const completedRow = buildCompletedRow(1, { photoKey: 'photo', note: 'note' });

  test.for([
    { status: 'active' },
    { status: 'abandoned' },
    { deletedAt: buildTimestamp(2) },
  ] as const)('keeps a completed row against the later change %j', (fields) => {
    expect(mergeActiveProject(completedRow, buildRow(2, fields))).toBe(completedRow);
  });

  test.for([{ photoKey: null, note: null }, { deletedAt: buildTimestamp(2) }])(
    'accepts %j from a device that holds the completed row',
    (fields) => {
      const change = { ...completedRow, ...fields, updatedAt: buildTimestamp(2) };

      expect(mergeActiveProject(completedRow, change)).toBe(change);
    },
  );

  test('combines the results of two independent completions', () => {
    const change = buildCompletedRow(2, { note: 'later note', measurements: [3] });

    expect(mergeActiveProject(completedRow, change)).toMatchObject({
      photoKey: 'photo',
      note: 'later note',
      measurements: [3],
    });
  });

  test('keeps the photo through successive changes of an independent completion', () => {
    const firstChange = buildCompletedRow(2);
    const secondChange = { ...firstChange, note: 'later note', updatedAt: buildTimestamp(3) };

    expect([completedRow, firstChange, secondChange].reduce(mergeActiveProject).photoKey).toBe(
      'photo',
    );
  });

  const fieldsArbitrary = fc.record({
    status: fc.constantFrom('active', 'abandoned', 'completed'),
    completedAt: fc.constantFrom(buildTimestamp(0), buildTimestamp(1)),
    photoKey: fc.constantFrom(null, 'first', 'second'),
    note: fc.constantFrom(null, 'note'),
    deletedAt: fc.constantFrom(null, buildTimestamp(1)),
  });
  const rowPairs = fc
    .sample(fc.tuple(fieldsArbitrary, fieldsArbitrary), { seed: 1, numRuns: 1000 })
    .map(([olderFields, newerFields]) => [buildRow(1, olderFields), buildRow(2, newerFields)]);

  test('gives the same row in either arrival order', () => {
    for (const [olderRow, newerRow] of rowPairs) {
      expect(mergeActiveProject(olderRow, newerRow)).toEqual(
        mergeActiveProject(newerRow, olderRow),
      );
    }
  });

  test('ignores a repeated change', () => {
    for (const rows of rowPairs) {
      const mergedRow = rows.reduce(mergeActiveProject);

      expect(rows.reduce(mergeActiveProject, mergedRow)).toBe(mergedRow);
    }
  });
});
