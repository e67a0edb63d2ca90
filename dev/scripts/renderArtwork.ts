import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const SOURCE_DIRECTORY = 'assets/artwork';
const OUTPUT_DIRECTORY = 'assets/images';
/** The widest supported screen, 430 points, at 3 pixels a point. */
const SCENE_WIDTH = 1290;
const ICON_WIDTH = 1024;

const OUTPUT_WIDTH_BY_NAME = {
  'app-icon': ICON_WIDTH,
  'adaptive-icon': ICON_WIDTH,
  'monochrome-icon': ICON_WIDTH,
  'notification-icon': 96,
  'splash-light': ICON_WIDTH,
  'splash-dark': ICON_WIDTH,
  welcome: SCENE_WIDTH,
  nairobi: SCENE_WIDTH,
  limuru: SCENE_WIDTH,
  naivasha: SCENE_WIDTH,
  nakuru: SCENE_WIDTH,
  'lake-nakuru': SCENE_WIDTH,
};

async function renderArtwork(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, width] of Object.entries(OUTPUT_WIDTH_BY_NAME)) {
    await sharp(`${SOURCE_DIRECTORY}/${name}.svg`)
      .resize({ width })
      .png({ compressionLevel: 9 })
      .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

void renderArtwork();
