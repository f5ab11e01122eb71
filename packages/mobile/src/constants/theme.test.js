import { blendColors, getAccountColorName, THEMES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'inset', 'raised'];
const STATUS_COLORS = ['income', 'savings', 'transfer', 'scenario', 'warning', 'negative'];
const TEXT_COLORS = ['text', 'textSecondary', 'accentText', 'pink', ...STATUS_COLORS];

/** The relative luminance of WCAG 2. */
function getLuminance(color) {
    const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
        const value = parseInt(digits, 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
    const luminances = colors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast of #767676 on white is 4.54', () => {
    expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors, tints, bannerOpacity }) => {
    const listIllegibleColors = (names, backgroundColor) =>
        names.filter((name) => getContrast(colors[name], backgroundColor) < MIN_TEXT_CONTRAST);

    test.each(SURFACES)('every text colour has 4.5:1 on %s', (surface) => {
        expect(listIllegibleColors(TEXT_COLORS, colors[surface])).toEqual([]);
    });

    test.each(TEXT_COLORS)('%s has 4.5:1 on its tint', (name) => {
        expect(listIllegibleColors([name], tints[name])).toEqual([]);
    });

    test.each(STATUS_COLORS)('the text and link of a %s banner have 4.5:1', (name) => {
        const illegibleColors = ['background', 'surface', 'inset'].flatMap((surface) =>
            listIllegibleColors(
                ['text', 'accentText'],
                blendColors(colors[name], bannerOpacity, colors[surface]),
            ),
        );

        expect(illegibleColors).toEqual([]);
    });

    test.each([
        ['onAccent', 'accent'],
        ['text', 'accentTint'],
        ['text', 'selectedSegment'],
    ])('%s has 4.5:1 on %s', (name, fill) => {
        expect(listIllegibleColors([name], colors[fill])).toEqual([]);
    });

    test.each(['background', 'surface', 'inset'])("an input's border has 3:1 on %s", (surface) => {
        expect(getContrast(colors.inputBorder, colors[surface])).toBeGreaterThanOrEqual(3);
    });
});

test('both themes define the same colours', () => {
    expect(Object.keys(THEMES.light.colors)).toEqual(Object.keys(THEMES.dark.colors));
});

test.each([
    ['#C9A227', 'gold'],
    ['#f5a25d', 'orange'],
    ['#00FFFF', 'teal'],
])('the stored account colour %s is drawn as %s', (storedColor, expectedName) => {
    expect(getAccountColorName(storedColor)).toBe(expectedName);
});
