import { getNextBanner } from './notificationBanner';

const createEntry = (type, iso2, memoryId) => ({ type, payload: { iso2, memoryId } });

test.each([
  [createEntry('yourTurn', 'IT'), 'Your turn in Italy', '/countries/IT'],
  [createEntry('askScratch', 'IT'), 'Sam asks you to scratch Italy', '/countries/IT'],
  [createEntry('opened', 'IT'), 'Italy is open!', '/countries/IT'],
  [createEntry('comment', 'IT', 'memory-1'), 'Sam commented on a memory', '/memories/memory-1'],
])('describes %j', (entry, title, href) => {
  expect(getNextBanner([entry], 'Sam')).toMatchObject({ title, href });
});

test('merges several turns into one banner', () => {
  const entries = ['IT', 'FR', 'ES'].map((iso2) => createEntry('yourTurn', iso2));
  expect(getNextBanner(entries, 'Sam').title).toBe('Your turn in 3 countries');
});

test('counts a turn and an ask for one country once', () => {
  const entries = [createEntry('yourTurn', 'IT'), createEntry('askScratch', 'IT')];
  expect(getNextBanner(entries, 'Sam').title).toBe('Your turn in Italy');
});

test('puts a turn before a comment', () => {
  const entries = [createEntry('comment', 'FR', 'memory-1'), createEntry('yourTurn', 'IT')];
  expect(getNextBanner(entries, 'Sam').title).toBe('Your turn in Italy');
});
