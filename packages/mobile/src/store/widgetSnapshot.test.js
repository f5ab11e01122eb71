import { LOAN_RECORDS } from '../../testing/debtRecords';
import { createTestServices } from '../../testing/testServices';
import { buildWidgetRecords } from '../../testing/widgetRecords';
import { refreshStoredSnapshot } from './widgetSnapshot';

async function buildSnapshot({ personal, business, ...options } = {}) {
    const records = buildWidgetRecords({ personal, business });
    const services = await createTestServices({ records, ...options });
    await refreshStoredSnapshot(services);
    return services.widgetBridge.snapshots[0];
}

test("an entry holds today's balance, the week's net and the next payday", async () => {
    const snapshot = await buildSnapshot();

    expect(snapshot.generatedAt).toBe(Date.parse('2027-01-13T09:00'));
    expect(snapshot.accounts).toMatchObject([
        { id: 'personal', balanceToday: 50000, weekNet: 74000, nextPayday: '2027-01-15' },
        { id: 'business', name: 'Business', balanceToday: 200000, weekNet: 0, nextPayday: null },
    ]);
    expect(snapshot.combined).toMatchObject({ name: 'All accounts', balanceToday: 250000 });
});

test('an entry is formatted for today and the next two dates', async () => {
    const { accounts } = await buildSnapshot();

    expect(accounts[0].days).toMatchObject([
        { date: '2027-01-13', balanceWhole: '$500', paydayCaption: 'Payday Fri, Jan 15' },
        { date: '2027-01-14', balanceWhole: '$440', paydayCaption: 'Payday Fri, Jan 15' },
        { date: '2027-01-15', balanceWhole: '$1,240', paydayCaption: 'Payday Fri, Jan 22' },
    ]);
});

test("a date in the next week has that week's net", async () => {
    const { accounts } = await buildSnapshot({ today: '2027-01-17' });

    expect(accounts[0].days.map((day) => day.weekNetText)).toEqual([
        '+$740.00',
        '+$800.00',
        '+$800.00',
    ]);
});

test('each date has its own Free to spend', async () => {
    const { accounts } = await buildSnapshot({ personal: { minimumBalance: 10000 } });

    expect(accounts[0].days.map((day) => day.freeToSpendText)).toEqual([
        '$340.00',
        '$340.00',
        '$1,140.00',
    ]);
});

test('Free to spend says when it includes an overdraft', async () => {
    const { accounts } = await buildSnapshot({ personal: { minimumBalance: -10000 } });

    expect(accounts[0].days[0]).toMatchObject({
        freeToSpendText: '$540.00',
        includesOverdraft: true,
    });
});

test('an account has no Free to spend before its start date', async () => {
    const { accounts } = await buildSnapshot({ business: { startDate: '2027-01-15' } });

    expect(accounts[1].days.map((day) => day.freeToSpendText)).toEqual([
        undefined,
        undefined,
        '$2,000.00',
    ]);
});

test('the combined entry counts an account from its start date', async () => {
    const { combined } = await buildSnapshot({ business: { startDate: '2027-01-15' } });

    expect(combined.days.map((day) => day.balanceWhole)).toEqual(['$500', '$440', '$3,240']);
});

test('hidden amounts leave no figure and no sign in the snapshot', async () => {
    const { accounts } = await buildSnapshot({
        personal: { startBalance: -50000, minimumBalance: -90000 },
        settings: { hideAmounts: true },
    });

    expect(accounts[0]).toMatchObject({ balanceToday: null, weekNet: null });
    expect(accounts[0].days[0]).toEqual({
        date: '2027-01-13',
        balanceWhole: '••••',
        balanceFraction: '',
        isBalanceNegative: false,
        weekNetText: '••••',
        isWeekNetPositive: false,
        paydayText: 'Fri, Jan 15',
        paydayCaption: 'Payday Fri, Jan 15',
        freeToSpendText: '••••',
        includesOverdraft: false,
    });
});

test('a balance that has overflowed is a text with no number', async () => {
    const { combined } = await buildSnapshot({
        business: { startBalance: Number.MAX_SAFE_INTEGER },
    });

    expect(combined.balanceToday).toBeNull();
    expect(combined.days[0].balanceWhole).toBe('Too large to show');
});

test('an archived account leaves the snapshot, with the combined entry', async () => {
    const snapshot = await buildSnapshot({ business: { archived: true } });

    expect(snapshot).toMatchObject({ accounts: [{ id: 'personal' }], combined: null });
});

test('accounts in different currencies keep their own and have no combined entry', async () => {
    const snapshot = await buildSnapshot({ business: { currency: 'JPY' } });

    expect(snapshot.accounts[1].days[0].balanceWhole).toBe('¥200,000');
    expect(snapshot.combined).toBeNull();
});

test.each([
    ['business', 'business'],
    ['combined', 'combined'],
    ['deleted', 'personal'],
    [null, 'personal'],
])('the setting %s makes %s the default scope', async (widgetScopeId, expectedScopeId) => {
    const snapshot = await buildSnapshot({ settings: { widgetScopeId } });

    expect(snapshot.defaultScopeId).toBe(expectedScopeId);
});

test('a database that cannot be read publishes nothing', async () => {
    const database = { runTransaction: () => Promise.reject(new Error('database is locked')) };
    const services = await createTestServices({ database });

    expect(await refreshStoredSnapshot(services)).toBe(false);
    expect(services.widgetBridge.snapshots).toEqual([]);
});

test("a loan's balance is not flagged as negative, and its payment is not a payday", async () => {
    const services = await createTestServices({ records: LOAN_RECORDS });
    await refreshStoredSnapshot(services);

    const [, loan] = services.widgetBridge.snapshots[0].accounts;
    expect(loan).toMatchObject({ balanceToday: -100000, nextPayday: null });
    expect(loan.days[0].isBalanceNegative).toBe(false);
});
