import { generateRecords, spreadOverAccounts } from '@paytide/mobile/bench/generateRecords';
import { addDays, addMonths } from '@paytide/mobile/src/utils/calendar';
import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
} from '@paytide/mobile/testing/recordFactories';

import { buildDebtHousehold } from './debtHousehold';
import { buildHousehold } from './household';

const LARGEST_AMOUNT = 99999999999;
const AMOUNT_FIELDS = ['amount', 'startBalance', 'target'];
const FREQUENCIES = ['monthly', 'monthly', 'monthly', 'biweekly', 'weekly', 'yearly'];

/** Returns `tables` with `getValue(field, value)` in place of each field of each record. */
function mapFields(tables, getValue) {
    const mapRecord = (record) =>
        Object.fromEntries(
            Object.entries(record).map(([field, value]) => [field, getValue(field, value)]),
        );
    return Object.fromEntries(
        Object.entries(tables).map(([table, records]) => [table, records.map(mapRecord)]),
    );
}

function setLongName(field, value) {
    return field === 'name'
        ? `${value} shared with the whole of the household`.padEnd(40, 's').slice(0, 40)
        : value;
}

function setLargestAmount(field, value) {
    return AMOUNT_FIELDS.includes(field) ? Math.sign(value) * LARGEST_AMOUNT : value;
}

/** The household with a buffer, an overdrawn second account, and updates that kept showing less. */
function buildLowHousehold(today) {
    const {
        accounts: [personal, studio],
        ...tables
    } = buildHousehold(today);
    const updates = [
        [-22, 190000],
        [-12, 140000],
        [0, 45000],
    ];
    return {
        ...tables,
        accounts: [
            { ...personal, minimumBalance: 50000 },
            { ...studio, startBalance: -180000, minimumBalance: -25000 },
        ],
        reconciliations: updates.map(([dayOffset, reportedBalance]) =>
            buildReconciliation({ date: addDays(today, dayOffset), reportedBalance }),
        ),
    };
}

/** `seriesCount` series with five years of history, a tenth of them in a second account. */
function buildLargePlan(today, seriesCount) {
    const startDate = addMonths(today, -60);
    const goals = [1, 2, 3].map((number) =>
        buildSavingsGoal({
            id: `goal-${number}`,
            name: `Goal ${number}`,
            target: number * 5000000,
            growthRatePct: number,
        }),
    );
    const buildSeriesTables = (_, index) => {
        const fields = {
            id: `series-${index}`,
            accountId: index % 10 === 9 ? 'business' : 'personal',
            frequency: FREQUENCIES[index % FREQUENCIES.length],
            anchorDate: addDays(startDate, (index * 11) % 28),
            amount: 1000 + ((index * 7919) % 9000),
        };
        if (index % 20 === 0) {
            return buildIncomeTables({
                ...fields,
                name: `Income ${index}`,
                frequency: 'biweekly',
                amount: 80000,
                startsPayCycle: index === 0,
            });
        }
        return index % 10 === 5
            ? buildExpenseTables({
                  ...fields,
                  name: `Allocation ${index}`,
                  type: 'allocation',
                  goalId: goals[index % goals.length].id,
              })
            : buildExpenseTables({ ...fields, name: `Bill ${index}` });
    };
    return buildRecords(
        {
            accounts: [
                buildAccount({ startBalance: 500000, startDate }),
                buildAccount({
                    id: 'business',
                    name: 'Business',
                    startBalance: 9000000,
                    startDate,
                    sortOrder: 1,
                }),
            ],
            savingsGoals: goals,
        },
        ...Array.from({ length: seriesCount }, buildSeriesTables),
    );
}

/** The forecast benchmark's plan, which has overrides, changing amounts and ten goals. */
function buildRandomPlan(today, seriesCount) {
    const records = generateRecords({ seed: 7, seriesCount, today, historyYearCount: 5 });
    const {
        accounts: [personal, business, ...debts],
        ...tables
    } = spreadOverAccounts(records, 2);
    return {
        ...tables,
        accounts: [personal, { ...business, name: 'Business', sortOrder: 1 }, ...debts],
    };
}

/** The data sets that `?example=` names. Each builds its records from today's date. */
export const EXAMPLES = {
    empty: (today) =>
        buildRecords({ accounts: [buildAccount({ startBalance: 50000, startDate: today })] }),
    typical: buildHousehold,
    negative: (today) =>
        mapFields(buildHousehold(today), (field, value) =>
            field === 'startBalance' ? -150000 : value,
        ),
    low: buildLowHousehold,
    longNames: (today) => mapFields(buildHousehold(today), setLongName),
    largest: (today) => mapFields(buildHousehold(today), setLargestAmount),
    debts: buildDebtHousehold,
    largestDebts: (today) =>
        mapFields(buildDebtHousehold(today), (field, value) =>
            setLongName(field, setLargestAmount(field, value)),
        ),
    series20: (today) => buildLargePlan(today, 20),
    series200: (today) => buildLargePlan(today, 200),
    series2000: (today) => buildLargePlan(today, 2000),
    random200: (today) => buildRandomPlan(today, 200),
};
