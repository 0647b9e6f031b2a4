import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { getCountry } from '../../utils/countries';
import StaticMap from './StaticMap';

function renderMap(region, openIso2s) {
  render(<StaticMap region={region} width={340} height={200} openIso2s={openIso2s} />);
}

const getColoredPaths = (iso2) =>
  screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.fill === getCountry(iso2).color)
    .map(({ props }) => props.d);

test('the world shows an open country in its color', () => {
  renderMap('world', ['FR']);
  expect(getColoredPaths('FR')).toHaveLength(1);
  expect(getColoredPaths('IT')).toHaveLength(0);
});

test('the world shows a tiny open country as a circle', () => {
  renderMap('world', ['MV']);
  expect(getColoredPaths('MV')).toEqual([expect.stringContaining('A')]);
});

test('Europe shows the landmarks of the open countries in view', () => {
  renderMap('europe', ['FR', 'JP']);
  const landmarks = screen.getAllByTestId(/^landmark-/, { includeHiddenElements: true });
  expect(landmarks.map(({ props }) => props.testID)).toEqual(['landmark-FR']);
});
