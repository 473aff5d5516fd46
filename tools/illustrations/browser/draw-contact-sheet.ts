import { palette } from '../kit/palette';
import { createCanvasContext, FONT_FAMILY } from './canvas';
import type { ContactSheetCell } from './picture-request';

const SHEET_WIDTH_PX = 1500;
const BACKGROUND_COLOR = '#E1F1FF';
const LINE_HEIGHT_PX = 20;
const PADDING_PX = 10;
const AVERAGE_CHARACTER_WIDTH_PX = 7.8;

function wrapText(text: string, lineLength: number): string[] {
  return text.match(new RegExp(`\\S.{0,${lineLength}}(?=\\s|$)`, 'g')) ?? [];
}

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  return image;
}

/** Draws a grid of pictures with their captions, and returns it as a PNG data URL. */
export async function drawContactSheet(
  cells: ContactSheetCell[],
  columnCount: number,
): Promise<string> {
  const cellWidth = SHEET_WIDTH_PX / columnCount;
  const textWidth = cellWidth - 2 * PADDING_PX;
  const lineLength = Math.floor(textWidth / AVERAGE_CHARACTER_WIDTH_PX);
  const layouts = await Promise.all(
    cells.map(async ({ imageUrl, title, text }) => {
      const image = await loadImage(imageUrl);
      const imageHeight = (cellWidth * image.height) / image.width;
      return { image, imageHeight, lines: [title, ...wrapText(text, lineLength)] };
    }),
  );
  const cellHeight = Math.max(
    ...layouts.map(
      ({ imageHeight, lines }) => imageHeight + lines.length * LINE_HEIGHT_PX + PADDING_PX,
    ),
  );

  const sheetHeight = cellHeight * Math.ceil(cells.length / columnCount);
  const context = createCanvasContext(SHEET_WIDTH_PX, sheetHeight);
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, SHEET_WIDTH_PX, sheetHeight);
  context.font = `16px ${FONT_FAMILY}`;
  context.textBaseline = 'top';
  context.imageSmoothingQuality = 'high';
  context.strokeStyle = palette.white;
  context.lineWidth = 2;
  layouts.forEach(({ image, imageHeight, lines }, cellIndex) => {
    const left = (cellIndex % columnCount) * cellWidth;
    const top = Math.floor(cellIndex / columnCount) * cellHeight;
    context.drawImage(image, left, top, cellWidth, imageHeight);
    context.strokeRect(left, top, cellWidth, cellHeight);
    lines.forEach((line, lineIndex) => {
      context.fillStyle = lineIndex === 0 ? palette.action : palette.ink;
      const lineTop = top + imageHeight + lineIndex * LINE_HEIGHT_PX;
      context.fillText(line, left + PADDING_PX, lineTop, textWidth);
    });
  });
  return context.canvas.toDataURL();
}
