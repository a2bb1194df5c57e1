import { layOutChart } from './band-history-chart';

const WIDTH = 246;

function layOutBands(bands, targetBand = 7) {
  return layOutChart(
    bands.map((band) => ({ band })),
    targetBand,
    WIDTH,
  );
}

test.each([
  [[5.5, 6], 7, [5, 6, 7, 8]],
  [[8.5], 6, [5, 6, 7, 8, 9]],
  [[9], 9, [8, 9]],
])('bands %j with target %d have grid lines at %j', (bands, targetBand, expectedBands) => {
  expect(layOutBands(bands, targetBand).gridLines.map(({ band }) => band)).toEqual(expectedBands);
});

test('a band that equals the target lies on the target line', () => {
  const { points, targetY } = layOutBands([5.5, 7]);

  expect([points[1].y, targetY]).toEqual([72, 72]);
});

test('a single point is centred and labelled', () => {
  expect(layOutBands([6]).points).toMatchObject([{ x: 136, hasLabel: true }]);
});

test('of twelve points, every fourth is labelled, counting back from the last', () => {
  const { points } = layOutBands(Array(12).fill(6));

  expect(points.flatMap(({ hasLabel }, index) => (hasLabel ? index : []))).toEqual([3, 7, 11]);
});

test('a label goes below its point if the target line would cross it', () => {
  const { points } = layOutBands([5.5, 6.5]);

  expect(points.map(({ y, labelY }) => labelY > y)).toEqual([false, true]);
});
