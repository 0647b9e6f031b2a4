// A small album for the side-by-side dev page, posted through the public API.
import { LANDSCAPES, createLandscapeSvg } from './sampleMemoriesLandscapes.mjs';
import { postComment, postMemory, postTrip } from './sampleMemoriesRequests.mjs';

const PHOTO_SIZE = { width: 1600, height: 1200 };
const THUMBNAIL_SIZE = { width: 640, height: 480 };
const JPEG_QUALITY = 0.9;

const SAMPLE_TRIPS = [
  {
    iso2: 'FR',
    title: 'Provence in bloom',
    startDate: '2025-06-27',
    endDate: '2025-07-04',
    photos: [
      { author: 'alex', landscape: 'lavender', caption: 'It smelled even better than it looks' },
      { author: 'sam', landscape: 'coast' },
    ],
  },
  {
    iso2: 'JP',
    title: 'Cherry blossom week',
    startDate: '2026-04-02',
    endDate: '2026-04-11',
    note: 'Three cities, eleven bowls of ramen.',
    photos: [
      { author: 'sam', landscape: 'night', caption: 'Walking back to the inn' },
      {
        author: 'alex',
        landscape: 'blossom',
        caption: 'Worth the 5 am alarm',
        comments: [{ author: 'sam', text: 'You said otherwise at the time' }],
      },
    ],
  },
  {
    iso2: 'IT',
    title: 'Tuscany by train',
    startDate: '2026-09-12',
    endDate: '2026-09-19',
    note: 'Florence, Siena and one missed connection.',
    photos: [
      { author: 'alex', landscape: 'coast', caption: 'A day at the sea' },
      { author: 'alex', landscape: 'meadow' },
      { author: 'sam', landscape: 'night' },
      {
        author: 'sam',
        landscape: 'sunset',
        caption: 'Last evening in the hills',
        comments: [
          { author: 'alex', text: "We missed the train for this and I'd do it again" },
          { author: 'sam', text: 'Same time next year?' },
        ],
      },
    ],
  },
];

async function renderInCanvas(svg, { width, height }) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/**
 * Adds trips, photos and comments to IT, FR and JP, which must be open, and leaves no unread
 * notification of its own. `renderJpeg(svg, size)` resolves to a Blob, and defaults to a canvas.
 */
export async function postSampleMemories({ alex, sam }, renderJpeg = renderInCanvas) {
  const accounts = { alex, sam };
  for (const { photos, ...tripFields } of SAMPLE_TRIPS) {
    const trip = await postTrip(alex, tripFields);
    for (const { author, landscape, caption, comments = [] } of photos) {
      const svg = createLandscapeSvg(LANDSCAPES[landscape]);
      const memory = await postMemory(accounts[author], {
        iso2: trip.iso2,
        kind: 'photo',
        tripId: trip.id,
        takenAt: trip.endDate,
        caption,
        ...PHOTO_SIZE,
        file: await renderJpeg(svg, PHOTO_SIZE),
        thumbnail: await renderJpeg(svg, THUMBNAIL_SIZE),
      });
      for (const comment of comments) {
        await postComment(accounts[comment.author], memory, comment.text);
      }
    }
  }
  await Promise.all([alex, sam].map(readCommentNotifications));
}

async function readCommentNotifications(account) {
  const { notifications } = await account.request('GET', '/notifications');
  const ids = notifications.filter(({ type }) => type === 'comment').map(({ id }) => id);
  await account.request('POST', '/notifications/read', { ids });
}
