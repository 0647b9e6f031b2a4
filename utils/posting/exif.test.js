import { parseExifDate } from './exif';

test('keeps the local date of a photo taken just after midnight', () => {
  expect(parseExifDate('2026:09:14 00:15:00')).toBe('2026-09-14');
});

test.each([undefined, '', '0000:00:00 00:00:00', '2026:02:30 10:00:00', '    :  :  ', 1726272000])(
  'finds no date in %p',
  (timestamp) => expect(parseExifDate(timestamp)).toBeNull(),
);

test.each(['1899:12:31 10:00:00', '9999:12:31 10:00:00'])(
  'drops the date of %p, which the API would refuse',
  (timestamp) => expect(parseExifDate(timestamp)).toBeNull(),
);
