import { formatOrdinal } from './ordinal';

test.each(['1st', '2nd', '3rd', '9th', '11th', '12th', '13th', '21st', '100th', '112th', '243rd'])(
  'formats %s',
  (expected) => expect(formatOrdinal(parseInt(expected, 10))).toBe(expected),
);
