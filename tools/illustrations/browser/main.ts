import type { Illustration, IllustrationRecord } from '../kit/illustration';
import { FONT_FAMILY } from './canvas';
import { drawContactSheet } from './draw-contact-sheet';
import type { PictureRequest } from './picture-request';
import { renderScene } from './render-scene';

interface SceneModule {
  cover?: Illustration;
  steps?: Illustration[];
  illustrations?: IllustrationRecord;
}

async function loadIllustrations(moduleUrl: string): Promise<IllustrationRecord> {
  const { cover, steps = [], illustrations }: SceneModule = await import(moduleUrl);
  return {
    ...(cover && { cover }),
    ...Object.fromEntries(steps.map((step, stepIndex) => [`step-${stepIndex + 1}`, step])),
    ...illustrations,
  };
}

async function listPictureNames(moduleUrl: string): Promise<string[]> {
  return Object.keys(await loadIllustrations(moduleUrl));
}

async function renderPicture({ moduleUrl, pictureName, format }: PictureRequest): Promise<string> {
  const createScene = (await loadIllustrations(moduleUrl))[pictureName];
  if (!createScene) throw new Error(`${moduleUrl} exports no picture named ${pictureName}`);
  await document.fonts.load(`1px ${FONT_FAMILY}`);
  return renderScene(createScene(), format).toDataURL();
}

document.fonts.add(new FontFace(FONT_FAMILY, 'url(/label-font.ttf)'));
globalThis.pageApi = { listPictureNames, renderPicture, drawContactSheet };
