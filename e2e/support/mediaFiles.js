import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { LANDSCAPES, createLandscapeSvg } from '../../dev/public/sampleMemoriesLandscapes.mjs';

const VIDEO_DIRECTORY = path.join(__dirname, '../fixtures/posting');

/** A JPEG for a file chooser. Like a phone's photo, it carries its date and a GPS position. */
export async function createPhotoFile(options = {}) {
  const {
    width = 1200,
    height = 900,
    orientation = 1,
    takenAt = '2025:03:02',
    index = 0,
  } = options;
  const svg = createLandscapeSvg(Object.values(LANDSCAPES)[index]);
  const buffer = await sharp(Buffer.from(svg))
    .resize({ width, height })
    .withExif({
      IFD2: { DateTimeOriginal: `${takenAt} 18:30:00` },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 46/1 17/1' },
    })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: `IMG_000${index + 1}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** clip.webm lasts 3 seconds and overlong.webm 62. */
export function readVideoFile(name) {
  return {
    name,
    mimeType: 'video/webm',
    buffer: fs.readFileSync(path.join(VIDEO_DIRECTORY, name)),
  };
}
