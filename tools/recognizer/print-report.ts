import {
  computeSceneMetrics,
  computeSingleItemMetrics,
  countExpectedClasses,
  countPredictedClasses,
} from './compute-metrics';
import type { ScannedPhoto } from './scan-photos';

type Row = [label: string, metrics: object];

export function printReport(photos: ScannedPhoto[]): void {
  const hasScenes = photos.some(({ kind }) => kind.endsWith('scene'));
  const computeMetrics = hasScenes ? computeSceneMetrics : computeSingleItemMetrics;
  const computeRows = (getLabel: (photo: ScannedPhoto) => string): Row[] =>
    listDistinct(photos.map(getLabel)).map((label) => [
      label,
      computeMetrics(photos.filter((photo) => getLabel(photo) === label)),
    ]);

  printTable(
    'By class',
    hasScenes
      ? computeSceneClassRows(photos)
      : computeRows((photo) => [...countExpectedClasses(photo).keys()][0] ?? 'other'),
  );
  printTable(
    'By source',
    computeRows(({ split, source }) => `${split}: ${source}`),
  );
  printTable('By split', [...computeRows(({ split }) => split), ['all', computeMetrics(photos)]]);
  printTable('Time and memory', [
    ['scan (ms)', summarizeValues(photos.map(({ totalMs }) => Math.round(totalMs)))],
    ['models (ms)', summarizeValues(photos.map(({ inferenceMs }) => Math.round(inferenceMs)))],
    ['scan / models', summarizeValues(photos.map((photo) => photo.totalMs / photo.inferenceMs))],
    [
      'worker peak RSS (MB)',
      summarizeValues(photos.map(({ peakResidentBytes }) => Math.round(peakResidentBytes / 1e6))),
    ],
  ]);
}

function computeSceneClassRows(photos: ScannedPhoto[]): Row[] {
  const classNames = photos.flatMap((photo) => [
    ...countExpectedClasses(photo).keys(),
    ...(photo.kind === 'complete-scene' ? countPredictedClasses(photo).keys() : []),
  ]);
  return listDistinct(classNames).map((name) => [name, computeSceneMetrics(photos, name)]);
}

function summarizeValues(values: number[]): Record<'median' | 'p95' | 'maximum', number> {
  const sortedValues = values.toSorted((first, second) => first - second);
  const getQuantile = (fraction: number): number =>
    sortedValues[Math.ceil(fraction * values.length) - 1] ?? NaN;
  return { median: getQuantile(0.5), p95: getQuantile(0.95), maximum: getQuantile(1) };
}

function listDistinct(values: string[]): string[] {
  return [...new Set(values)].sort();
}

function printTable(title: string, rows: Row[]): void {
  console.log(`\n${title}`);
  console.table(Object.fromEntries(rows.map(([label, metrics]) => [label, roundMetrics(metrics)])));
}

/** Rounds to two decimals and omits NaN, which leaves the table cell empty. */
function roundMetrics(metrics: object): Record<string, number> {
  return Object.fromEntries(
    Object.entries(metrics)
      .filter(([, value]) => !Number.isNaN(value))
      .map(([name, value]) => [name, Math.round(value * 100) / 100]),
  );
}
