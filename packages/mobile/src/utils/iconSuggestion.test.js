import Ionicons from '@expo/vector-icons/Ionicons';

import { ITEM_ICONS } from '../constants/itemIcons';
import { THEMES } from '../constants/theme';
import { en } from '../locales/en';
import { EXPENSE_KEYWORDS, INCOME_KEYWORDS } from './iconKeywords';
import { resolveIconKey, suggestIconKey } from './iconSuggestion';

test.each([
    ['Rent', 'home'],
    ['NETFLIX.COM', 'tv'],
    ['Sainsbury’s', 'groceries'],
    ['AT&T', 'phone'],
    ['Café', 'coffee'],
    ['Gifts', 'gift'],
    ['Thames Water', 'water'],
    ['Emergency fund', 'umbrella'],
])('the bill "%s" has the icon %s', (name, expectedKey) => {
    expect(suggestIconKey(name, 'bill')).toBe(expectedKey);
});

test.each(['Parent evening', 'Carpet', 'Vegas'])('a keyword within "%s" does not match', (name) => {
    expect(suggestIconKey(name, 'bill')).toBe('bill');
});

test.each([
    ['Property tax', 'building'],
    ['Uber Eats', 'dining'],
])('the phrase in "%s" wins over its words', (name, expectedKey) => {
    expect(suggestIconKey(name, 'bill')).toBe(expectedKey);
});

test.each([
    ['Car insurance', 'insurance'],
    ['Car loan', 'car'],
])('of the two keywords in "%s", %s has priority', (name, expectedKey) => {
    expect(suggestIconKey(name, 'bill')).toBe(expectedKey);
});

test('income from a brand does not take the icon of its bills', () => {
    expect(suggestIconKey('Tesco', 'income')).toBe('pay');
});

test.each([
    ['income', 'pay'],
    ['bill', 'bill'],
    ['allocation', 'flag'],
    ['transfer', 'transfer'],
    ['goal', 'flag'],
])('without a keyword, the type %s has the icon %s', (type, expectedKey) => {
    expect(suggestIconKey('家賃', type)).toBe(expectedKey);
});

test('a stored icon wins over the name', () => {
    expect(resolveIconKey({ icon: 'pets', name: 'Rent', type: 'bill' })).toBe('pets');
});

test.each([null, undefined, 'spaceship', 'constructor'])(
    'the stored icon %p leaves the choice to the name',
    (icon) => {
        expect(resolveIconKey({ icon, name: 'Rent', type: 'bill' })).toBe('home');
    },
);

test('every keyword table names listed icons only', () => {
    const keys = Object.keys({ ...INCOME_KEYWORDS, ...EXPENSE_KEYWORDS });

    expect(keys.filter((key) => !ITEM_ICONS[key])).toEqual([]);
});

test('every icon has a glyph, a theme colour and a name', () => {
    const incompleteIcons = Object.entries(ITEM_ICONS).filter(
        ([key, { glyph, color }]) =>
            !(Ionicons.glyphMap[glyph] && THEMES.light.colors[color] && en.icons.names[key]),
    );

    expect(incompleteIcons).toEqual([]);
});
