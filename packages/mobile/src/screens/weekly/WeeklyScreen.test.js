import { act, screen, within } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildReconciliation,
    buildRecords,
} from '../../../testing/recordFactories';
import { fillField, pressButton, pressControl, renderApp } from '../../../testing/renderApp';
import { THEMES } from '../../constants/theme';
import { selectWeekPage } from '../../store/timelineSelectors';

const ACCOUNT = { accounts: [buildAccount({ startBalance: 50000, startDate: '2027-01-11' })] };

/** The balance is −150.00 from Tuesday, January 19 until that Friday. */
const RECORDS = buildRecords(
    ACCOUNT,
    buildExpenseTables({ amount: 65000, anchorDate: '2027-01-19' }),
    buildIncomeTables({ amount: 90000, anchorDate: '2027-01-22' }),
);

async function renderWeekly(options) {
    const { services } = await renderApp({ records: RECORDS, ...options });
    await pressControl('tab', 'Weekly');
    return services;
}

async function renderCalendar(options) {
    const services = await renderWeekly(options);
    await pressControl('radio', 'Calendar');
    return services;
}

async function setLocalTime(clock, localTime) {
    clock.setLocalTime(localTime);
    await act(() => jest.advanceTimersByTimeAsync(5000));
}

function listWeekTitles() {
    return screen.getAllByRole('heading', { name: / – / }).map(({ children }) => children.join());
}

describe('weeks', () => {
    test('a week that goes below zero states when, and its lowest balance', async () => {
        await renderWeekly();

        const header = within(screen.getByTestId('period/2027-01-18/2027-01-24/header'));
        expect(
            header.getByText('Below zero from Tue, Jan 19 Lowest −$150.00 on Jan 19'),
        ).toBeOnTheScreen();
    });

    test('a negative balance from an earlier week is not stated as new', async () => {
        const accounts = [buildAccount({ startBalance: -100 })];
        await renderWeekly({ records: buildRecords({ accounts }) });

        expect(screen.getByText('Opens below zero Lowest −$1.00 on Jan 11')).toBeOnTheScreen();
    });

    test("the Dashboard's notice opens its week, even after the calendar was left open", async () => {
        await renderCalendar();
        await pressControl('tab', 'Dashboard');

        await pressButton('View');

        expect(listWeekTitles()[0]).toBe('Jan 18 – Jan 24');
    });

    test('a row opens the actions of its entry', async () => {
        await renderWeekly();

        await pressButton('Rent, Tue, Jan 19, −$650.00, balance −$150.00');

        expect(await screen.findByRole('button', { name: /^Edit the series/ })).toBeOnTheScreen();
    });

    test('a balance update opens its editor', async () => {
        const reconciliations = [
            buildReconciliation({ date: '2027-01-12', reportedBalance: 46550 }),
        ];
        await renderWeekly({ records: buildRecords(RECORDS, { reconciliations }) });

        await pressButton(/^Balance update, Tue, Jan 12, −\$34\.50/);

        expect(await screen.findByDisplayValue('465.50')).toBeOnTheScreen();
    });

    test('an account without series shows this week and offers to add one', async () => {
        await renderWeekly({ records: buildRecords(ACCOUNT) });

        expect(listWeekTitles()).toEqual(['Jan 11 – Jan 17']);
        expect(screen.getByRole('button', { name: 'Add income or a bill' })).toBeOnTheScreen();
    });

    test('an account that started this week has no past weeks', async () => {
        await renderWeekly();

        await pressControl('switch', 'Past weeks');

        expect(screen.getByText('No past weeks yet')).toBeOnTheScreen();
    });

    test('after "Back to this week" the list follows the current week at midnight', async () => {
        const { clock } = await renderWeekly({ today: '2027-01-17' });
        await pressControl('switch', 'Past weeks');
        await pressButton('Back to this week');

        await setLocalTime(clock, '2027-01-18T00:00');

        expect(listWeekTitles()[0]).toBe('Jan 18 – Jan 24');
    });

    test('the hidden tab recomputes no week until it is selected again', async () => {
        await renderWeekly();
        await pressControl('tab', 'Dashboard');
        selectWeekPage.resetRecomputations();

        await pressButton('Update balance');
        await fillField('What your bank shows now', '785');
        await pressButton('Save balance');
        await screen.findByText('Balance updated');
        expect(selectWeekPage.recomputations()).toBe(0);

        await pressControl('tab', 'Weekly');
        expect(screen.getByRole('button', { name: /^Balance update, / })).toBeOnTheScreen();
    });
});

describe('calendar', () => {
    test('today is selected at first', async () => {
        await renderCalendar();

        expect(
            screen.getByRole('radio', { name: 'Wed, Jan 13, balance $500.00, today' }),
        ).toBeChecked();
    });

    test('selecting a day lists its entries', async () => {
        await renderCalendar();

        await pressControl('radio', 'Tue, Jan 19, balance −$150.00, Bill');

        expect(screen.getByRole('button', { name: /^Rent, Tue, Jan 19/ })).toBeOnTheScreen();
    });

    test("days and months before the account's start date are disabled", async () => {
        await renderCalendar();

        expect(screen.getByRole('radio', { name: 'Sun, Jan 10' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
    });

    test('only the years of the forecast can be chosen', async () => {
        await renderCalendar();
        await pressButton('January 2027, go to a date');

        await pressButton('January 2027, choose a year');

        const years = screen.getAllByRole('radio', { name: /^\d{4}$/, disabled: false });
        expect(years.map(({ props }) => props.accessibilityLabel)).toEqual([
            '2027',
            '2028',
            '2029',
        ]);
    });

    test('hidden amounts are absent from the grid', async () => {
        await renderCalendar({ settings: { hideAmounts: true } });

        expect(screen.getByTestId('day/2027-01-19')).toHaveTextContent('19••••');
    });

    test("a day of another month leads to that day's week", async () => {
        await renderCalendar();
        await pressButton('Next month');

        await pressButton("View this day's week");

        expect(listWeekTitles()[0]).toBe('Feb 1 – Feb 7');
    });

    test("the selected day is kept after viewing that day's week", async () => {
        await renderCalendar();
        await pressButton('Next month');
        await pressButton("View this day's week");

        await pressControl('radio', 'Calendar');

        expect(screen.getByRole('radio', { name: /^Mon, Feb 1,/ })).toBeChecked();
    });

    test('a selection of today moves on at midnight', async () => {
        const { clock } = await renderCalendar();
        await pressButton('Next month');
        await pressButton('Today');

        await setLocalTime(clock, '2027-01-14T00:00');

        expect(screen.getByRole('radio', { name: /^Thu, Jan 14,/ })).toBeChecked();
    });

    test('a selection of another day stays at midnight', async () => {
        const { clock } = await renderCalendar();
        await pressControl('radio', /^Tue, Jan 19,/);

        await setLocalTime(clock, '2027-01-14T00:00');

        expect(screen.getByRole('radio', { name: /^Tue, Jan 19,/ })).toBeChecked();
    });

    test('only a day below zero is tinted', async () => {
        await renderCalendar();

        const tint = { backgroundColor: THEMES.light.tints.negative };
        expect(screen.getByTestId('day-fill/2027-01-19')).toHaveStyle(tint);
        expect(screen.getByTestId('day-fill/2027-01-18')).not.toHaveStyle(tint);
    });

    test('a balance just below zero keeps its sign and decimals', async () => {
        const accounts = [buildAccount({ startBalance: -40 })];
        await renderCalendar({ records: buildRecords({ accounts }) });

        expect(screen.getByTestId('day/2027-01-19')).toHaveTextContent('19−0.40');
    });

    test("the month's totals add up to its net amount", async () => {
        const reconciliations = [
            buildReconciliation({ date: '2027-01-12', reportedBalance: 46550 }),
        ];
        await renderCalendar({ records: buildRecords(RECORDS, { reconciliations }) });

        expect(screen.getByTestId('incoming')).toHaveTextContent('+$900.00');
        expect(screen.getByTestId('outgoing')).toHaveTextContent('−$650.00');
        expect(screen.getByTestId('balanceUpdates')).toHaveTextContent('−$34.50');
        expect(screen.getByTestId('net')).toHaveTextContent('+$215.50');
    });
});
