import { Buffer } from 'node:buffer';
import { readFileSync, readdirSync } from 'node:fs';

import { COUNTRIES } from '../countries';
import { getIllustrationShapes, getLandmark, getLandmarkShapes } from './catalog';
import { getOutlinePath } from './style';

const COUNTRY_COUNT = 245;
const MAX_ARTWORK_BYTES = 1_000_000;
const codes = COUNTRIES.map(({ iso2 }) => iso2);

describe('landmarks', () => {
  it('has exactly one source file per country', () => {
    const expectedFileNames = codes.map((iso2) => `${getLandmark(iso2).key}.svg`);

    expect(readdirSync('assets/landmarks').sort()).toEqual(expectedFileNames.sort());
  });

  it('gives each country a different name', () => {
    const names = codes.map((iso2) => getLandmark(iso2).name);

    expect(new Set(names).size).toBe(COUNTRY_COUNT);
  });

  it('gives each country different geometry, regardless of color', () => {
    const paths = codes.map((iso2) => getOutlinePath(getLandmarkShapes(iso2)));

    expect(new Set(paths).size).toBe(COUNTRY_COUNT);
  });

  it('returns the key and the accented name', () => {
    expect(getLandmark('ES')).toEqual({ key: 'sagrada-familia', name: 'Sagrada Família' });
  });

  it('returns only gray fills when grayscale is set', () => {
    const fills = getLandmarkShapes('JP', { grayscale: true }).map(({ fill }) => fill);

    expect(fills).toEqual(
      getLandmarkShapes('JP').map(() => expect.stringMatching(/^#([0-9a-f]{2})\1\1$/)),
    );
  });

  it('throws for an unknown iso2', () => {
    expect(() => getLandmark('ZZ')).toThrow('No landmark for iso2 "ZZ"');
  });
});

it('throws for an unknown illustration name', () => {
  expect(() => getIllustrationShapes('missing')).toThrow('No illustration with name "missing"');
});

it('keeps the bundled artwork within 1 MB', () => {
  const files = readdirSync('assets/artwork').map((name) => readFileSync(`assets/artwork/${name}`));

  expect(Buffer.concat(files).length).toBeLessThanOrEqual(MAX_ARTWORK_BYTES);
});
