import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { openCountries } from '../../dev/public/apiClient.mjs';
import { LANDSCAPES, createLandscapeSvg } from '../../dev/public/sampleMemoriesLandscapes.mjs';
import { postMemory } from '../../dev/public/sampleMemoriesRequests.mjs';
import { test as baseTest, expect } from './fixtures';

export { postComment, postTrip } from '../../dev/public/sampleMemoriesRequests.mjs';

export const ALBUM_PATH = '/countries/IT/album';
export const PHOTO_SIZE = { width: 800, height: 600 };
export const THUMBNAIL_SIZE = { width: 400, height: 300 };
const WAVEFORM = Array.from({ length: 64 }, (_value, index) =>
  Math.round(12 + 85 * Math.abs(Math.sin(index / 2.7) * Math.cos(index / 7))),
);

/** `test` with a `couple` that has opened Italy. */
export const test = baseTest.extend({
  couple: async ({ couple }, provideFixture) => {
    await openCountries([couple.alex, couple.sam], ['IT']);
    await provideFixture(couple);
  },
});

export async function renderJpeg(svg, size) {
  const buffer = await sharp(Buffer.from(svg)).resize(size).jpeg({ quality: 90 }).toBuffer();
  return new Blob([buffer], { type: 'image/jpeg' });
}

const photoSvg = createLandscapeSvg(LANDSCAPES.sunset);
let photoBlobsPromise;

function getPhotoBlobs() {
  photoBlobsPromise ??= Promise.all(
    [PHOTO_SIZE, THUMBNAIL_SIZE].map((size) => renderJpeg(photoSvg, size)),
  );
  return photoBlobsPromise;
}

async function readMediaFile(fileName, type) {
  return new Blob([await readFile(path.join(__dirname, '../fixtures/album', fileName))], { type });
}

export async function postPhoto(account, fields) {
  const [file, thumbnail] = await getPhotoBlobs();
  const defaults = { iso2: 'IT', kind: 'photo', ...PHOTO_SIZE, file, thumbnail };
  return postMemory(account, { ...defaults, ...fields });
}

export async function postVideo(account, fields) {
  const file = await readMediaFile('video.webm', 'video/webm');
  return postPhoto(account, { kind: 'video', durationSec: 8, file, ...fields });
}

export async function postVoiceNote(account, fields) {
  const file = await readMediaFile('voice.webm', 'audio/webm');
  const defaults = { iso2: 'IT', kind: 'voice', durationSec: 20, waveform: WAVEFORM, file };
  return postMemory(account, { ...defaults, ...fields });
}

/** Waits until an image of `size` has decoded, which tells a photo from its thumbnail. */
export function waitForImage(page, { width }) {
  const hasImage = () =>
    page.evaluate(
      (width) => [...document.images].some((image) => image.naturalWidth === width),
      width,
    );
  return expect.poll(hasImage).toBe(true);
}

/** Makes the storage refuse the first download of `mediaKey`, as it refuses an expired URL. */
export function expireFirstUrl(page, mediaKey) {
  const isStorageUrl = (url) => url.pathname.includes(mediaKey) && url.search.includes('Signature');
  return page.route(isStorageUrl, (route) => route.fulfill({ status: 403 }), { times: 1 });
}

/** Collects the URL of every GET that `page` sends from now on. */
export function recordRequestUrls(page) {
  const urls = [];
  page.on('request', (request) => request.method() === 'GET' && urls.push(new URL(request.url())));
  return urls;
}

export async function listMemories(account) {
  return (await account.request('GET', '/memories')).memories;
}

export async function downloadMedia(account, key) {
  const { url } = await account.request('GET', `/media/${key}`);
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}
