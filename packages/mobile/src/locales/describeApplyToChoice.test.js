import { buildAccount } from '../../testing/recordFactories';
import { describeApplyToChoice } from './describeApplyToChoice';
import { createFormatters } from './formatters';

const TODAY = '2027-06-10';
const PERSONAL = buildAccount();
const CORRECTION = {
    applyTo: 'all',
    changedParts: ['amount'],
    changedCount: 6,
    countDifference: 0,
    firstChangedDate: '2027-01-01',
    todayDifferences: [{ accountId: 'personal', amount: -46000 }],
};

function describeChoice(fields, { hideAmounts = false, ...context } = {}) {
    return describeApplyToChoice(
        { ...CORRECTION, ...fields },
        { linkFields: [], accounts: [PERSONAL], today: TODAY, ...context },
        createFormatters({ locale: 'en-US', currency: 'USD', hideAmounts, today: TODAY }),
    );
}

test('a correction names the payments and the effect on today', () => {
    expect(describeChoice()).toEqual({
        label: 'All, including past',
        description:
            "Changes the amount of 6 past payments, from Jan 1. Today's balance falls by $460.00.",
    });
});

test.each([
    ['2027-05-01', 'Since May'],
    ['2026-05-01', 'Since May 2026'],
])('an amount that has applied from %s offers "%s"', (sinceDate, expectedLabel) => {
    expect(describeChoice({ applyTo: 'since', sinceDate }).label).toBe(expectedLabel);
});

test('a later start is named', () => {
    const choice = { applyTo: 'future', changedCount: 0, deferredDate: '2027-07-10' };
    expect(describeChoice(choice).description).toBe(
        "Starts on Sat, Jul 10. The past and today's balance stay as they are.",
    );
});

test.each([
    [6, /^Adds 6 past payments, from Jan 1\./],
    [-6, /^Removes 6 past payments, from Jan 1\./],
    [2, /^Changes the date of 6 past payments/],
])('a difference of %i in the number of payments reads %s', (countDifference, expected) => {
    expect(describeChoice({ changedParts: ['dates'], countDifference }).description).toMatch(
        expected,
    );
});

test('changed links are named by their fields', () => {
    const choice = { changedParts: ['amount', 'links'], todayDifferences: [] };
    expect(describeChoice(choice, { linkFields: ['type', 'accountId'] }).description).toBe(
        "Changes the amount, type and account of 6 past payments, from Jan 1. Today's balance stays as it is.",
    );
});

test('with several accounts each effect names its own', () => {
    const accounts = [PERSONAL, buildAccount({ id: 'joint', name: 'Joint' })];
    const todayDifferences = [
        { accountId: 'personal', amount: -5000 },
        { accountId: 'joint', amount: 5000 },
    ];
    expect(describeChoice({ todayDifferences }, { accounts }).description).toMatch(
        /Personal has \$50\.00 less today\. Joint has \$50\.00 more today\.$/,
    );
});

test('Hide amounts masks the effect', () => {
    expect(describeChoice({}, { hideAmounts: true }).description).toMatch(/falls by ••••\.$/);
});
