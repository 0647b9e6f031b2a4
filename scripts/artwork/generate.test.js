import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { parseDrawing } from '../../utils/artwork/drawing';

const SCRIPT_PATH = path.resolve('scripts/artwork/generate.mjs');
const SOURCE_DIRECTORIES = ['assets/landmarks', 'assets/illustrations'];
const SQUARE = '<rect x="1" y="2" width="3" height="4" fill="#fff"/>';

let projectDirectory;

beforeEach(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'artwork-'));
  for (const directory of SOURCE_DIRECTORIES) {
    fs.mkdirSync(path.join(projectDirectory, directory), { recursive: true });
  }
});

afterEach(() => fs.rmSync(projectDirectory, { recursive: true }));

function writeLandmark({ key = 'tower', iso2 = 'FR', title = 'Tower', body = SQUARE }) {
  fs.writeFileSync(
    path.join(projectDirectory, `assets/landmarks/${key}.svg`),
    `<svg viewBox="0 0 64 64" data-country="${iso2}"><title>${title}</title>${body}</svg>`,
  );
}

function runGenerator() {
  return spawnSync(process.execPath, [SCRIPT_PATH], { cwd: projectDirectory, encoding: 'utf8' });
}

function readOutput(rootDirectory, name) {
  return JSON.parse(fs.readFileSync(path.join(rootDirectory, `assets/artwork/${name}.json`)));
}

function generateShapes(body) {
  writeLandmark({ body });
  runGenerator();
  return parseDrawing(readOutput(projectDirectory, 'landmarks').FR.drawing);
}

it('reproduces the committed output from the committed sources', () => {
  for (const directory of SOURCE_DIRECTORIES) {
    fs.cpSync(directory, path.join(projectDirectory, directory), { recursive: true });
  }

  runGenerator();

  for (const name of ['landmarks', 'illustrations']) {
    expect(readOutput(projectDirectory, name)).toEqual(readOutput('.', name));
  }
});

it('applies group transforms from the innermost to the outermost', () => {
  const body = `<g transform="translate(10 0)"><g transform="scale(2)">${SQUARE}</g></g>`;

  expect(generateShapes(body)).toEqual([{ d: 'M12 4h6v8h-6z', fill: '#fff' }]);
});

it('converts arcs to cubic curves', () => {
  const [{ d }] = generateShapes('<circle cx="32" cy="32" r="10" fill="#fff"/>');

  expect(d).toMatch(/^M22 32c[-\d. ]+z$/);
});

it('closes open subpaths', () => {
  const [{ d }] = generateShapes('<path d="M1 1h4v4M10 10h4v4" fill="#fff"/>');

  expect(d).toBe('M1 1h4v4z m9 9h4v4z');
});

it('keeps the evenodd fill rule', () => {
  const [shape] = generateShapes('<path d="M1 1h4v4z" fill="#fff" fill-rule="evenodd"/>');

  expect(shape.fillRule).toBe('evenodd');
});

it.each([
  [{ body: '<text>Hi</text>' }, 'unsupported element <text>'],
  [{ body: '<circle r="1" stroke="#fff"/>' }, 'unsupported attribute "stroke"'],
  [{ body: '<circle r="1" fill="red"/>' }, 'needs a hex fill, got "red"'],
  [{ body: '<circle r="2px" fill="#fff"/>' }, 'r="2px" is not a number'],
  [{ body: '<circle cx="60" cy="30" r="9" fill="#fff"/>' }, 'outside 0 to 64'],
  [{ body: '' }, 'no shapes'],
  [{ title: '' }, 'missing <title>'],
  [{ iso2: 'France' }, 'data-country must be two uppercase letters'],
])('rejects %j and names the file', (source, expectedMessage) => {
  writeLandmark(source);

  const { status, stderr } = runGenerator();

  expect(status).toBe(1);
  expect(stderr).toContain('tower.svg');
  expect(stderr).toContain(expectedMessage);
});

it('rejects two landmarks for one country', () => {
  writeLandmark({ key: 'arch' });
  writeLandmark({ key: 'tower' });

  expect(runGenerator().stderr).toMatch(/tower\.svg: data-country="FR" is also in .*arch\.svg/);
});
