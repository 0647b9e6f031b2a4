import { formatMonth } from '../dates';

const getMonth = (memory) => memory.timelineDate.slice(0, 'YYYY-MM'.length);

/**
 * Puts a `{ id, kind: 'month', title }` row before each month of `memories`. With
 * `hasPreviousPage`, the first month may have started on that page and gets no row.
 */
export function createTimelineRows(memories, { hasPreviousPage = false } = {}) {
  return memories.flatMap((memory, index) => {
    const month = getMonth(memory);
    const isMonthStart = index === 0 ? !hasPreviousPage : month !== getMonth(memories[index - 1]);
    return isMonthStart
      ? [{ id: month, kind: 'month', title: formatMonth(memory.timelineDate) }, memory]
      : [memory];
  });
}
