import { toPercentages } from '~/utils/toPercentages';

test.each([
  [
    [917_955, 98_809, 215_656],
    [74, 8, 18],
  ],
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [[500], [100]],
])('the percentages of %j are %j', (values, expectedPercentages) => {
  expect(toPercentages(values)).toEqual(expectedPercentages);
});
