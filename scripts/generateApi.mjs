// Writes the app's API client, editor types and input limits from server/openapi.yaml.
import { readFile, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import openapiTypescript, { astToString } from 'openapi-typescript';
import prettier from 'prettier';
import typescript from 'typescript';
import YAML from 'yaml';

const SCHEMA_PATH = 'server/openapi.yaml';
const OUTPUT_DIRECTORY = 'utils/api/generated';
const HEADER = `// Generated from ${SCHEMA_PATH} by \`npm run generate:api\`. Do not edit.\n`;

async function writeFormattedFile(fileName, source) {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const options = await prettier.resolveConfig(filepath);
  await writeFile(filepath, await prettier.format(source, { ...options, filepath }));
}

// The endpoint generator emits only TypeScript, so its output is stripped of types.
async function generateClient() {
  const source = await generateEndpoints({
    schemaFile: SCHEMA_PATH,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    encodePathParams: true,
  });
  const compilerOptions = { target: 'esnext', module: 'esnext' };
  return typescript.transpileModule(source, { compilerOptions }).outputText;
}

function extractLimits({ components: { schemas } }) {
  const maxLengths = Object.entries(schemas)
    .filter(([, schema]) => schema.maxLength)
    .map(([name, schema]) => [name, schema.maxLength]);
  return {
    maxLength: Object.fromEntries(maxLengths),
    maxWaveformSamples: schemas.Waveform.maxItems,
    uploads: schemas.UploadKind['x-limits'],
  };
}

const document = YAML.parse(await readFile(SCHEMA_PATH, 'utf8'));
const types = astToString(await openapiTypescript(pathToFileURL(SCHEMA_PATH)));

await writeFormattedFile('endpoints.js', HEADER + (await generateClient()));
await writeFormattedFile('types.d.ts', HEADER + types);
await writeFormattedFile('limits.json', JSON.stringify(extractLimits(document), null, 2));
