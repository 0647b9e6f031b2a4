import { ALEX, createOpenState } from './fixtures';
import { advanceApp, renderApp } from './renderApp';

export function createMemory(overrides) {
  return {
    id: 'memory-1',
    iso2: 'IT',
    tripId: null,
    tripTitle: null,
    authorId: ALEX.id,
    kind: 'photo',
    mediaKey: 'media-1',
    contentType: 'image/jpeg',
    thumbnailKey: 'thumbnail-1',
    thumbnailUrl: 'https://storage.example.com/thumbnail-1',
    durationSec: null,
    width: 800,
    height: 600,
    waveform: null,
    caption: null,
    takenAt: '2026-09-14',
    timelineDate: '2026-09-14',
    commentCount: 0,
    createdAt: '2026-09-20T12:00:00Z',
    ...overrides,
  };
}

export const TRIP = {
  id: 'trip-1',
  iso2: 'IT',
  title: 'Tuscany',
  startDate: '2026-09-12',
  endDate: '2026-09-19',
  note: null,
  createdBy: ALEX.id,
};

/** Routes of a couple that has opened Italy and posted nothing. */
export const ALBUM_ROUTES = {
  'GET /states': { states: [createOpenState('IT')] },
  'GET /album/countries': {
    countries: [{ iso2: 'IT', memoryCount: 0, tripCount: 0, coverKey: null, coverUrl: null }],
  },
  'GET /trips': { trips: [] },
  'GET /memories': { memories: [], nextCursor: null },
  'GET /comments': { comments: [] },
  'GET /media/media-1': { url: 'https://storage.example.com/media-1' },
};

/** Renders the app at `url` against ALBUM_ROUTES with `routes` on top. */
export async function renderAlbumApp(url, routes, services) {
  const app = await renderApp(url, { routes: { ...ALBUM_ROUTES, ...routes }, services });
  await advanceApp();
  return app;
}
