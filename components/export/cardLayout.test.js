import { COUNTRIES } from '../../utils/countries';
import { getLandmarkLayout, getTitleLayout, CARD_WIDTH } from './cardLayout';

const ISO2S = COUNTRIES.map(({ iso2 }) => iso2);
const OPEN_LISTS = ISO2S.map((_iso2, index) => ISO2S.slice(0, index + 1));

test('shows or counts every open country', () => {
  for (const openIso2s of OPEN_LISTS) {
    const { rows, hiddenCount } = getLandmarkLayout(openIso2s);
    expect(rows.flat().length + hiddenCount).toBe(openIso2s.length);
  }
});

test('keeps every row of landmarks inside the card', () => {
  for (const openIso2s of OPEN_LISTS) {
    const { rows, size } = getLandmarkLayout(openIso2s);
    expect(Math.max(...rows.map((row) => row.length)) * size).toBeLessThan(CARD_WIDTH);
  }
});

test('shows the latest opened countries when not all fit', () => {
  expect(getLandmarkLayout(ISO2S).rows.flat()).toEqual(ISO2S.slice(-15));
});

test('joins short names on one line', () => {
  expect(getTitleLayout(['Alex', 'Sam']).lines).toEqual(['Alex & Sam']);
});

test('gives each long name its own line', () => {
  const names = ['Maximiliana Wolfe', 'Bartholomew Stone'];
  expect(getTitleLayout(names).lines).toEqual(['Maximiliana Wolfe', '& Bartholomew Stone']);
});
