import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import type { ContactSheetCell } from '../browser/picture-request';
import { getPictureOutput, REPOSITORY_DIRECTORY } from './targets';
import type { Target } from './targets';
import { writeImage } from './write-image';

type Caption = Pick<ContactSheetCell, 'title' | 'text'>;

/** Reads step captions by picture name. Drafts are allowed, so the file is not validated. */
function readCaptions(target: Target): Map<string, Caption> {
  const catalogPath = path.join(REPOSITORY_DIRECTORY, `apps/server/catalog/${target.name}.json`);
  if (!existsSync(catalogPath)) return new Map();
  const { steps }: { steps: Caption[] } = JSON.parse(readFileSync(catalogPath, 'utf8'));
  return new Map(steps.map((step, stepIndex) => [`step-${stepIndex + 1}`, step]));
}

/** Writes a contact sheet of the target's rendered files, and returns its path. */
export async function writeContactSheet(
  page: Page,
  target: Target,
  pictureNames: string[],
): Promise<string> {
  const captions = readCaptions(target);
  const cells = pictureNames.flatMap((pictureName) => {
    const imagePath = path.join(
      REPOSITORY_DIRECTORY,
      getPictureOutput(target, pictureName).filePath,
    );
    if (!existsSync(imagePath)) return [];
    const caption = captions.get(pictureName);
    return {
      imageUrl: `data:image/${path.extname(imagePath).slice(1)};base64,${readFileSync(imagePath, 'base64')}`,
      title: caption ? `${pictureName}: ${caption.title}` : pictureName,
      text: caption?.text ?? '',
    };
  });
  const dataUrl = await page.evaluate(
    (sheet) => pageApi.drawContactSheet(sheet.cells, sheet.columnCount),
    { cells, columnCount: target.kind === 'materials' ? 6 : 3 },
  );
  const filePath = `output/contact-sheets/${target.name}.png`;
  await writeImage(dataUrl, filePath);
  return filePath;
}
