/**
 * Combines the captured states into `screenshots/sheets`: one column for each display variant.
 * An argument restricts it to the states whose name contains that text.
 */
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

const SCREENSHOT_DIRECTORY = 'screenshots';
const OUTPUT_DIRECTORY = `${SCREENSHOT_DIRECTORY}/sheets`;
const VARIANT_WIDTHS_PX = { light: 390, dark: 390, small: 320, 'large-text': 320 };
const ROW_HEIGHT_PX = 844;
const STATES_PER_SHEET = 2;
const GAP_PX = 12;

async function writeSheet(fileNames: string[]): Promise<void> {
  const images: OverlayOptions[] = [];
  let left = GAP_PX;
  for (const [variant, width] of Object.entries(VARIANT_WIDTHS_PX)) {
    fileNames.forEach((fileName, rowIndex) => {
      const input = path.join(SCREENSHOT_DIRECTORY, variant, fileName);
      images.push({ input, left, top: GAP_PX + rowIndex * (ROW_HEIGHT_PX + GAP_PX) });
    });
    left += width + GAP_PX;
  }
  const height = GAP_PX + fileNames.length * (ROW_HEIGHT_PX + GAP_PX);
  const sheetName = fileNames.map((fileName) => path.parse(fileName).name).join('+');
  await sharp({ create: { width: left, height, channels: 3, background: '#8D938C' } })
    .composite(images)
    .toFile(`${OUTPUT_DIRECTORY}/${sheetName}.png`);
}

async function buildContactSheets(nameFilter = ''): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const fileNames = readdirSync(`${SCREENSHOT_DIRECTORY}/light`).filter((fileName) =>
    fileName.includes(nameFilter),
  );
  for (let index = 0; index < fileNames.length; index += STATES_PER_SHEET) {
    await writeSheet(fileNames.slice(index, index + STATES_PER_SHEET));
  }
  console.log(`Wrote the contact sheets of ${fileNames.length} states to ${OUTPUT_DIRECTORY}`);
}

void buildContactSheets(process.argv[2]);
