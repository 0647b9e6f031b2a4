import { getNextBanner, isBannerRedundant } from './notificationBanner';

const CONTEXT = { partnerName: 'Sam', myTurnCount: 0 };

const createEntry = (type, iso2, memoryId) => ({ type, payload: { iso2, memoryId } });

test.each([
  [createEntry('yourTurn', 'IT'), 'Your turn in Italy', '/countries/IT'],
  [createEntry('askScratch', 'IT'), 'Sam asks you to scratch Italy', '/countries/IT'],
  [createEntry('opened', 'IT'), 'Italy is open!', '/countries/IT'],
  [createEntry('comment', 'IT', 'memory-1'), 'Sam commented on a memory', '/memories/memory-1'],
])('describes %j', (entry, title, href) => {
  expect(getNextBanner([entry], CONTEXT)).toMatchObject({ title, href });
});

test('merges several turns into one banner', () => {
  const entries = ['IT', 'FR', 'ES'].map((iso2) => createEntry('yourTurn', iso2));
  expect(getNextBanner(entries, CONTEXT).title).toBe('Your turn in 3 countries');
});

test('counts the countries that were already waiting', () => {
  const entries = [createEntry('yourTurn', 'IT'), createEntry('yourTurn', 'FR')];
  const banner = getNextBanner(entries, { ...CONTEXT, myTurnCount: 30 });
  expect(banner.title).toBe('Your turn in 30 countries');
});

test('puts a turn before a comment', () => {
  const entries = [createEntry('comment', 'FR', 'memory-1'), createEntry('yourTurn', 'IT')];
  expect(getNextBanner(entries, CONTEXT).title).toBe('Your turn in Italy');
});

test.each([
  ['yourTurn', '/countries/FR/scratch', true],
  ['askScratch', '/countries/FR/scratch', false],
  ['opened', '/countries/IT/scratch', true],
  ['opened', '/album', false],
])('a %s banner about Italy at %s is redundant: %s', (type, pathname, expected) => {
  const banner = getNextBanner([createEntry(type, 'IT')], CONTEXT);
  expect(isBannerRedundant(banner, pathname)).toBe(expected);
});
