import { createTimelineRows } from './timeline';

const MEMORIES = [
  { id: 'a', timelineDate: '2026-09-30' },
  { id: 'b', timelineDate: '2026-09-01' },
  { id: 'c', timelineDate: '2025-09-01' },
];
const getLabels = (rows) => rows.map((row) => row.title ?? row.id);

test('starts each month with its title', () => {
  const expected = ['September 2026', 'a', 'b', 'September 2025', 'c'];
  expect(getLabels(createTimelineRows(MEMORIES))).toEqual(expected);
});

test('gives no title to a month that may have started on an earlier page', () => {
  const rows = createTimelineRows(MEMORIES, { hasPreviousPage: true });
  expect(getLabels(rows)).toEqual(['a', 'b', 'September 2025', 'c']);
});
