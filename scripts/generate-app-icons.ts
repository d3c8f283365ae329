/** Renders the SVG marks in `assets/app-icon/source` to the app icon and splash PNG files. */
import { readFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';

const SOURCE_DIRECTORY = 'assets/app-icon/source';
const OUTPUT_DIRECTORY = 'assets/app-icon';
const CANVAS_SIZE_PX = 1024;
/** Keeps the mark inside Android's adaptive icon safe zone, a circle of 61% of the canvas. */
const ADAPTIVE_MARK_SIZE_PX = 704;

interface IconVariant {
  outputName: string;
  sourceName: string;
  markSizePx: number;
  /** Omitted for a transparent image. */
  backgroundColor?: string;
}

const ICON_VARIANTS: readonly IconVariant[] = [
  {
    outputName: 'icon',
    sourceName: 'mark',
    markSizePx: CANVAS_SIZE_PX,
    backgroundColor: '#1E5A43',
  },
  {
    outputName: 'icon-dark',
    sourceName: 'mark-on-dark',
    markSizePx: CANVAS_SIZE_PX,
    backgroundColor: '#0C110F',
  },
  { outputName: 'adaptive-foreground', sourceName: 'mark', markSizePx: ADAPTIVE_MARK_SIZE_PX },
  {
    outputName: 'adaptive-monochrome',
    sourceName: 'mark-monochrome',
    markSizePx: ADAPTIVE_MARK_SIZE_PX,
  },
  { outputName: 'splash', sourceName: 'mark-on-light', markSizePx: CANVAS_SIZE_PX },
  { outputName: 'splash-dark', sourceName: 'mark-on-dark', markSizePx: CANVAS_SIZE_PX },
];

async function writeIcon(variant: IconVariant): Promise<void> {
  const svg = readFileSync(`${SOURCE_DIRECTORY}/${variant.sourceName}.svg`, 'utf8');
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: variant.markSizePx },
    font: { loadSystemFonts: false },
  });
  const canvas = sharp({
    create: {
      width: CANVAS_SIZE_PX,
      height: CANVAS_SIZE_PX,
      channels: 4,
      background: variant.backgroundColor ?? 'transparent',
    },
  }).composite([{ input: renderer.render().asPng(), gravity: 'center' }]);
  // App Store Connect rejects an icon with an alpha channel, even a fully opaque one.
  const image = variant.backgroundColor ? canvas.removeAlpha() : canvas;
  await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${variant.outputName}.png`);
}

void Promise.all(ICON_VARIANTS.map(writeIcon));
