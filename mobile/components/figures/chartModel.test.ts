import { nearestPair, pairPoints, valueRange } from './chartModel';

const point = (x, value) => ({ t: String(x), x, value, label: `At ${x}` });

test('points pair by their place on the axis, not by their position in the list', () => {
  const pairs = pairPoints([point(1, 10), point(3, 30)], [point(2, 5), point(3, 6)]);
  expect(pairs.map(({ x, now, before }) => [x, now?.value, before?.value])).toEqual([
    [1, 10, undefined],
    [2, undefined, 5],
    [3, 30, 6],
  ]);
});

test('a touch past the end of the line reads its last point', () => {
  const pairs = pairPoints([point(1, 10), point(13.5, 30)], []);
  expect(nearestPair(pairs, 23).x).toBe(13.5);
  expect(nearestPair([], 23)).toBeUndefined();
});

test.each([
  ['no sales lie along the bottom', [0, 0], [], [0, 1]],
  ['the scale starts at zero and holds the earlier line', [50, 80], [60, 100], [0, 100]],
  ['refunds reach below zero', [-20, -5], [], [-20, 0]],
])('%s', (_, now, before, range) => {
  const points = (values) => values.map((value, x) => point(x, value));
  expect(valueRange(pairPoints(points(now), points(before)))).toEqual(range);
});
