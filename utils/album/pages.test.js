import { flattenPages } from './pages';

function getIds(firstPage, secondPage) {
  const createPage = ({ ids, nextCursor }) => ({ memories: ids.map((id) => ({ id })), nextCursor });
  const data = { pages: [firstPage, secondPage].map(createPage), pageParams: [[], ['b']] };
  return flattenPages(data).map(({ id }) => id);
}

test('lists a memory once that moved to a later page', () => {
  const ids = getIds({ ids: ['a', 'b'], nextCursor: 'b' }, { ids: ['c', 'a'] });
  expect(ids).toEqual(['a', 'b', 'c']);
});

test('leaves out a page that no longer reaches the next one', () => {
  const ids = getIds({ ids: ['new', 'a'], nextCursor: 'a' }, { ids: ['c', 'd'] });
  expect(ids).toEqual(['c', 'd']);
});
