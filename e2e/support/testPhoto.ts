import type { Page } from '@playwright/test';

import { getButton } from './test';

/** Text inside the test photo's EXIF segment, which must never reach the server. */
export const EXIF_MARKER = 'GPS 48.8584 N 2.2945 E';

// Runs in the page. Draws two fried eggs and toast on a plate, 2,000 x 1,500 px.
function drawPlate(): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 2000,
    height: 1500,
  });
  const context = canvas.getContext('2d')!;
  const shapes = [
    { color: '#A9794F', x: 1000, y: 750, radius: 1300 },
    { color: '#C9D3DC', x: 1000, y: 750, radius: 660 },
    { color: '#E4EAF0', x: 1000, y: 750, radius: 560 },
    { color: '#B8742F', x: 1270, y: 760, radius: 240 },
    { color: '#E9BF78', x: 1270, y: 760, radius: 205 },
    { color: '#FFFFFF', x: 810, y: 570, radius: 195 },
    { color: '#FFB81F', x: 820, y: 580, radius: 78 },
    { color: '#FFFFFF', x: 780, y: 930, radius: 195 },
    { color: '#FFB81F', x: 770, y: 920, radius: 78 },
  ];
  for (const { color, x, y, radius } of shapes) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  return canvas.toDataURL('image/jpeg').replace(/.*,/, '');
}

/** Inserts an APP1 segment, where cameras store the location, after the start marker. */
function addExifSegment(jpeg: Buffer): Buffer {
  const payload = Buffer.from(`Exif\0\0${EXIF_MARKER}`);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

/** Chooses "Photo library" in the open source sheet, and picks `buffer` or the test photo. */
export async function pickLibraryPhoto(page: Page, buffer?: Buffer): Promise<void> {
  buffer ??= addExifSegment(Buffer.from(await page.evaluate(drawPlate), 'base64'));
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Photo library/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
}
