import { getBalanceColor } from './getBalanceColor';

it.each([
    ['is not coloured at zero', 0, 0, undefined],
    ['is red below zero', -1, 0, 'negative'],
    ['is red inside an overdraft limit', -1, -50000, 'negative'],
    ['has the warning colour below a positive minimum', 19999, 20000, 'warning'],
    ['is not coloured at the minimum', 20000, 20000, undefined],
])('a balance %s', (_name, balance, minimum, expectedColor) => {
    expect(getBalanceColor(balance, minimum)).toBe(expectedColor);
});
