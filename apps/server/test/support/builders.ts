import { randomUUID } from 'node:crypto';
import type { ActiveProject, Part } from '@kids-stem/domain';
import { MINUTE_MS } from '../../src/clock';

const BASE_TIME_MS = Date.parse('2027-01-01T00:00:00.000Z');

/** Returns a timestamp before FakeClock's initial time. A greater `minute` is later. */
export function buildTimestamp(minute: number): string {
  return new Date(BASE_TIME_MS + minute * MINUTE_MS).toISOString();
}

export function buildPart(overrides: Partial<Part> = {}): Part {
  return {
    id: randomUUID(),
    name: 'bottle cap',
    category: 'household',
    quantity: 1,
    condition: 'good',
    photoKey: null,
    source: 'manual',
    updatedAt: buildTimestamp(0),
    deletedAt: null,
    ...overrides,
  };
}

export function buildParts(partCount: number): Part[] {
  return Array.from({ length: partCount }, () => buildPart());
}

export function buildActiveProject(
  projectId: string,
  overrides: Partial<ActiveProject> = {},
): ActiveProject {
  return {
    id: randomUUID(),
    projectId,
    status: 'active',
    currentStep: 0,
    startedAt: buildTimestamp(0),
    completedAt: null,
    photoKey: null,
    note: null,
    predictedValue: null,
    measurements: [],
    isSubtractionResolved: false,
    updatedAt: buildTimestamp(0),
    deletedAt: null,
    ...overrides,
  };
}

export function buildTombstone<Row extends Part | ActiveProject>(row: Row, minute: number): Row {
  return { ...row, updatedAt: buildTimestamp(minute), deletedAt: buildTimestamp(minute) };
}
