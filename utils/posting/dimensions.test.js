import { fitWithin, getCenteredSquare } from './dimensions';

test.each([
  ['scales a landscape image by its width', [8064, 6048], [4096, 3072]],
  ['scales a portrait image by its height', [6048, 8064], [3072, 4096]],
  ['never enlarges an image', [640, 480], [640, 480]],
  ['keeps one pixel of a very thin image', [30000, 2], [4096, 1]],
])('%s', (_name, [width, height], expectedSides) => {
  expect(Object.values(fitWithin({ width, height }, 4096))).toEqual(expectedSides);
});

test('centers the largest square in an image', () => {
  const expectedSquare = { originX: 50, originY: 0, width: 300, height: 300 };
  expect(getCenteredSquare({ width: 401, height: 300 })).toEqual(expectedSquare);
});
