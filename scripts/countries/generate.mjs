import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { loadAtlases } from './atlases.mjs';
import { assignColors } from './colors.mjs';
import { buildCountryList } from './list.mjs';
import { buildOutlines } from './outlines.mjs';
import { buildWorld } from './world.mjs';

async function writeJson(relativePath, value) {
  const fileUrl = new URL(`../../${relativePath}`, import.meta.url);
  const options = { ...(await resolveConfig(fileUrl)), parser: 'json' };
  await writeFile(fileUrl, await format(JSON.stringify(value), options));
}

const atlases = loadAtlases();
const countries = buildCountryList();
const codes = countries.map(({ iso2 }) => iso2);
const colors = assignColors(codes, atlases);

await writeJson(
  'assets/countries/countries.json',
  countries.map((country) => ({ ...country, color: colors.get(country.iso2) })),
);
await writeJson(
  'server/internal/countries/countries.json',
  countries.map(({ iso2, name }) => ({ iso2, name })),
);
await writeJson('assets/countries/outlines.json', buildOutlines(codes, atlases));

const { layout, geometry } = buildWorld(codes, atlases);
await writeJson('assets/countries/worldLayout.json', layout);
await writeJson('assets/countries/worldGeometry.json', geometry);
