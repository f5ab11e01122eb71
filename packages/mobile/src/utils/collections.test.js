import { mergeLists } from './collections';

const compareNumbers = (left, right) => left - right;

test.each([
    ['no lists', [], []],
    ['sorted lists', [[1, 4], [2], [0, 3]], [0, 1, 2, 3, 4]],
    ['an unsorted list', [[5, 1], [2]], [1, 2, 5]],
])('mergeLists orders %s', (_, lists, expected) => {
    expect(mergeLists(lists, compareNumbers)).toEqual(expected);
});
