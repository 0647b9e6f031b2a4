import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { serializeDrawing } from '../../utils/artwork/drawing.js';
import { exitOnErrors, readIllustrations, readLandmarks } from './readSources.mjs';

const OUTPUT_DIRECTORY = 'assets/artwork';

function writeJson(fileName, entries) {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  const json = `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`;
  writeFileSync(filePath, json);
  console.log(`${filePath}: ${entries.length} drawings, ${Buffer.byteLength(json)} bytes`);
}

const { landmarks, errors: landmarkErrors } = readLandmarks();
const { illustrations, errors: illustrationErrors } = readIllustrations();
exitOnErrors([...landmarkErrors, ...illustrationErrors]);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeJson(
  'landmarks.json',
  [...landmarks.keys()].sort().map((iso2) => {
    const { key, title, shapes } = landmarks.get(iso2);
    return [iso2, { key, name: title, drawing: serializeDrawing(shapes) }];
  }),
);
writeJson(
  'illustrations.json',
  illustrations.map(({ key, shapes }) => [key, serializeDrawing(shapes)]),
);
