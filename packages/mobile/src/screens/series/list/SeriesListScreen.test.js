import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildIncomeTables,
    buildOverride,
    buildRecords,
    buildSegment,
} from '../../../../testing/recordFactories';
import { fillField, pressButton, pressControl, renderApp } from '../../../../testing/renderApp';

const PAY = buildIncomeTables({ anchorDate: '2027-01-25', amount: 300000 });
const RENT = buildExpenseTables({ amount: 120000 });
const INSURANCE = buildExpenseTables({
    id: 'insurance',
    name: 'Insurance',
    anchorDate: '2027-01-20',
    intervalCount: 3,
    amount: 72000,
});

async function openList(...parts) {
    await renderApp({ records: buildRecords({ accounts: [buildAccount()] }, ...parts) });
    await pressButton('Income and bills');
}

const getRow = (name) => screen.getByRole('button', { name });
const listRowNames = () =>
    screen.getAllByText(/^(Pay|Rent|Insurance)$/).map(({ children }) => children[0]);

describe('with pay and two bills', () => {
    beforeEach(() => openList(PAY, RENT, INSURANCE));

    test('All opens first, with every type by next date', () => {
        expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
        expect(listRowNames()).toEqual(['Insurance', 'Pay', 'Rent']);
    });

    test('a segment lists one type', async () => {
        await pressControl('radio', 'Bills');

        expect(listRowNames()).toEqual(['Insurance', 'Rent']);
    });

    test('the average month switches to a year', async () => {
        expect(screen.getByTestId('average-left')).toHaveTextContent('$1,560.00');

        await pressButton('Per year');

        expect(screen.getByTestId('average-left')).toHaveTextContent('$18,720.00');
    });

    test('sorting by amount states what a quarterly bill comes to a month', async () => {
        await pressButton('Sort, Soonest first');
        await pressControl('radio', /^Largest first/);

        expect(listRowNames()).toEqual(['Pay', 'Rent', 'Insurance']);
        expect(getRow(/^Insurance/)).toHaveTextContent(/Quarterly · \$240\.00 a month/);
    });

    test('a search finds another type than that of the segment', async () => {
        await pressControl('radio', 'Bills');
        await pressButton('Search');

        await fillField('Search', ' pA');

        expect(listRowNames()).toEqual(['Pay']);
    });

    test('a search without a match says so', async () => {
        await pressButton('Search');

        await fillField('Search', 'gym');

        expect(screen.getByText('Nothing matches that search.')).toBeOnTheScreen();
    });

    test('All stays selected after a bill is saved', async () => {
        await pressButton(/^Rent/);
        await fillField('Name', 'Flat');

        await pressButton('Save bill');

        expect(await screen.findByRole('button', { name: /^Flat/ })).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    });
});

test.each([
    [/14 left · \$16,800\.00 to pay/, { endDate: '2028-03-01' }, {}],
    [
        /Monthly · rises 3% a year/,
        {},
        { amountSegments: [buildSegment({ effectiveFrom: '2028-01-01', yearlyIncreasePct: 3 })] },
    ],
    [
        /\$1,200\.00 postponed to Jan 18.*Feb 1/,
        {},
        { overrides: [buildOverride({ newDate: '2027-01-18' })] },
    ],
    [
        /\$1,200\.00\s*Last Jan 1/,
        { endDate: '2027-01-10' },
        { amountSegments: [buildSegment({ effectiveFrom: '2027-02-01', amount: 130000 })] },
    ],
])('a row reads %s', async (expectedText, fields, part) => {
    await openList(buildExpenseTables({ amount: 120000, ...fields }), part);

    expect(getRow(/^Rent/)).toHaveTextContent(expectedText);
});

test('a past one-off is not listed as stopped', async () => {
    await openList(buildExpenseTables({ frequency: 'once', amount: 100 }));

    expect(screen.getByText('Past one-offs')).toBeOnTheScreen();
    expect(screen.queryByText('Stopped or finished')).not.toBeOnTheScreen();
});

test('the average says that it leaves out irregular income', async () => {
    await openList(RENT, { incomeSources: [buildIncomeSource({ frequency: 'irregular' })] });

    expect(screen.getByText("Irregular income isn't counted.")).toBeOnTheScreen();
});

test.each([
    [0, { name: 'Spending money', isEverydaySpending: true }],
    [1, { name: 'Everyday spending' }],
    [1, { isEverydaySpending: true, endDate: '2027-01-10' }],
])('Everyday spending has %i offers beside %j', async (expectedCount, fields) => {
    await openList(buildExpenseTables({ frequency: 'weekly', amount: 100, ...fields }));

    expect(screen.queryAllByText(/^One weekly amount/)).toHaveLength(expectedCount);
});

test('a single empty account has no average and no Transfers segment', async () => {
    await openList();

    expect(screen.getByText('No income or bills yet')).toBeOnTheScreen();
    expect(screen.queryByText('An average month')).not.toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Transfers' })).not.toBeOnTheScreen();
});

test('a transfer from a deleted account is listed and stays editable', async () => {
    await openList(
        buildExpenseTables({
            name: 'Draw',
            type: 'transfer',
            accountId: 'deleted',
            toAccountId: 'personal',
            amount: 20000,
        }),
    );
    await pressControl('radio', 'Transfers');
    await pressButton(/Deleted account to Personal/);
    await fillField('Name', 'Old draw');

    await pressButton('Save transfer');

    expect(await screen.findByRole('button', { name: /Old draw/ })).toBeOnTheScreen();
});
