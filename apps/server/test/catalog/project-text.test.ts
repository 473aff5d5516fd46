import type { CatalogProject } from '@kids-stem/domain';
import { fleschKincaid } from 'flesch-kincaid';
import { syllable } from 'syllable';
import { describe, expect, it } from 'vitest';
import { projectIds, readProject } from './project-files';

const MAX_READING_GRADE = 4;
const LENGTH_IN_CENTIMETERS = /\d cm\b/;
const LENGTH_IN_INCHES = /[\d¼½¾⅛⅜⅝⅞] (in|inch|inches|ft|feet)\b/;

/** Returns the Flesch-Kincaid grade. A numeral counts as a word of one syllable. */
function computeReadingGrade(paragraphs: string[]) {
  const sentences = paragraphs.flatMap((paragraph) => paragraph.split(/(?<=[.!?]["”]?)\s+/));
  const words = sentences.flatMap((sentence) => sentence.split(/\s+/));
  const syllableCount = words.reduce((total, word) => total + Math.max(1, syllable(word)), 0);
  return fleschKincaid({ sentence: sentences.length, word: words.length, syllable: syllableCount });
}

function listChildText(project: CatalogProject) {
  const { concept, steps, challenge, explanation, realWorldUse, troubleshooting } = project;
  return [
    concept,
    ...steps.flatMap(({ summary, text, hazards }) => [
      summary,
      text,
      ...hazards.map(({ childCaution }) => childCaution),
    ]),
    challenge.question,
    challenge.test,
    challenge.change,
    explanation,
    realWorldUse,
    ...troubleshooting.flatMap(({ problem, fix }) => [problem, fix]),
  ];
}

describe.each(projectIds)('%s text', (projectId) => {
  it('matches catalogProjectSchema and has the id of its file name', () => {
    expect(readProject(projectId).id).toBe(projectId);
  });

  it('has an ageMin that is not above its ageMax', () => {
    const { ageMin, ageMax } = readProject(projectId);

    expect(ageMin).toBeLessThanOrEqual(ageMax);
  });

  it('has a Flesch-Kincaid grade of 4 or lower', () => {
    expect(computeReadingGrade(listChildText(readProject(projectId)))).toBeLessThanOrEqual(
      MAX_READING_GRADE,
    );
  });

  it('has a challenge unit that is a length symbol or a regular plural', () => {
    expect(readProject(projectId).challenge.unit).toMatch(/^(mm|cm|m|[a-z]+s)$/);
  });

  it('has no straight apostrophe', () => {
    expect(JSON.stringify(readProject(projectId))).not.toContain("'");
  });

  it('gives inches in each step text that gives centimeters', () => {
    const texts = readProject(projectId).steps.flatMap(({ summary, text }) => [summary, text]);

    expect(
      texts.filter((text) => LENGTH_IN_CENTIMETERS.test(text) && !LENGTH_IN_INCHES.test(text)),
    ).toEqual([]);
  });
});
