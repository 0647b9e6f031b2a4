import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio } from 'react-native';

import { GRAYSCALE_OUTLINE_COLOR, getLandmarkShapes } from '../../utils/artwork';
import Landmark from './Landmark';

function renderLandmarkSvg(props) {
  render(<Landmark iso2="FR" size={40} {...props} />);
  const { uri } = screen.UNSAFE_getByType(Image).props.source;
  return atob(uri.replace('data:image/svg+xml;base64,', ''));
}

it('draws every shape of the landmark in one image', () => {
  const svg = renderLandmarkSvg();

  for (const { d, fill } of getLandmarkShapes('FR')) {
    expect(svg).toContain(`d="${d}" fill="${fill}"`);
  }
});

it('sizes the image in device pixels', () => {
  expect(renderLandmarkSvg({ size: 40 })).toContain(`width="${40 * PixelRatio.get()}"`);
});

it('draws only gray fills when grayscale is set', () => {
  const svg = renderLandmarkSvg({ grayscale: true });

  expect(svg).toContain(`stroke="${GRAYSCALE_OUTLINE_COLOR}"`);
  expect(svg).not.toContain(`fill="${getLandmarkShapes('FR')[0].fill}"`);
});

it('is hidden from screen readers', () => {
  render(<Landmark iso2="FR" size={40} />);

  expect(screen.getByTestId('landmark-FR', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByTestId('landmark-FR')).toBeNull();
});
