import { buildName, getNameSimilarity, isSimilarName } from './names';

test.each([
    ['DIRECT DEBIT BRIGHTWELL ENERGY REF 2291844', 'Brightwell Energy'],
    ['PURCHASE AUTHORIZED ON 03/14 TUNEBOX.COM S4471 CARD 4411', 'Tunebox.com'],
    ['ACME CORP DES:PAYROLL ID:99812 PPD', 'Acme Corp Payroll'],
    ['CARD PAYMENT TO O2,25.00 GBP', 'O2'],
    ['SEPA-Lastschrift · Stadtwerke Köln · Abschlag 4471', 'Stadtwerke Köln'],
    ['DVLA-99812', 'Dvla'],
    ['TV LICENCE', 'TV Licence'],
    ['iCloud', 'iCloud'],
    ['STANDING ORDER', 'Standing Order'],
    ['=1+1', '=1+1'],
    ['<b>', '<b>'],
    ['', '—'],
    [
        'The Royal Society for the Protection of Garden Birds',
        'The Royal Society for the Protection of',
    ],
])('buildName turns %j into %j', (description, expected) => {
    expect(buildName([description], new Set())).toBe(expected);
});

test.each([
    ['Netflix', 'NETFLIX.COM', true],
    ['Netflix', 'Netflix family', true],
    ['Café Nero', 'cafe nero', true],
    ['Stream Box', 'Streambox', true],
    ['Pine Mutual Insur', 'Pine Mutual Insurance', true],
    ['City Water', 'City Power', false],
    ['Rent', 'Elm Homes', false],
    ['=1+1', '=2+2', false],
])('isSimilarName(%j, %j) is %s', (left, right, expected) => {
    expect(isSimilarName(left, right)).toBe(expected);
});

test('an equal name is more similar than a longer one', () => {
    expect([
        getNameSimilarity('Apple', 'Apple'),
        getNameSimilarity('Apple', 'Apple Music'),
    ]).toEqual([1, 0.875]);
});
