import { buildSeriesSections } from './seriesSections';

function buildItem(name, fields) {
    const { status = 'active' } = fields;
    const defaults = { date: '2027-02-01', amount: 100, monthlyAmount: null };
    return { name, status, isEnded: status !== 'active', ...defaults, ...fields };
}

const listNames = (items, sortOrder) =>
    buildSeriesSections(items, sortOrder).map((section) => section.items.map(({ name }) => name));

const ITEMS = [
    buildItem('invoices', { date: null, amount: null }),
    buildItem('Insurance', { date: '2027-03-29', amount: 72000, monthlyAmount: 24000 }),
    buildItem('Rent', { date: '2027-02-01', amount: 165000 }),
    buildItem('Car loan', { date: '2027-01-20', amount: 34200 }),
];

test.each([
    ['date', ['Car loan', 'Rent', 'Insurance', 'invoices']],
    ['amount', ['Rent', 'Car loan', 'Insurance', 'invoices']],
    ['name', ['Car loan', 'Insurance', 'invoices', 'Rent']],
])('sorts by %s', (sortOrder, expected) => {
    expect(listNames(ITEMS, sortOrder)).toEqual([expected]);
});

test('stopped series and then past one-offs follow the active ones, latest first', () => {
    const items = [
        buildItem('Tyres', { status: 'pastOneOff', date: '2027-01-02' }),
        buildItem('Vet', { status: 'pastOneOff', date: '2027-01-09' }),
        buildItem('Gym', { status: 'stopped', date: '2027-01-05' }),
        buildItem('Rent', {}),
    ];

    expect(listNames(items, 'date')).toEqual([['Rent'], ['Gym'], ['Vet', 'Tyres']]);
});
