const { readFileSync } = require('node:fs');

const { expect, test } = require('@playwright/test');

const { switchAccount } = require('./support/accounts');
const { openApp, openTab } = require('./support/app');
const { restoreFromFirstRun } = require('./support/settings');
const { readWeek } = require('./support/timeline');

/** Two days after the fixtures were written. */
const TODAY = '2027-03-28';

function resolveFixture(name) {
    return require.resolve(`../packages/mobile/testing/fixtures/${name}`);
}

/** Version 1 moved the gym bill to Joint by a split, which a rename on another phone then missed. */
async function expectVersion1Figures(page) {
    await expect(page.getByTestId('today-balance')).toHaveText('$6,163.00');
    expect(await readWeek(page, '2027-04-10')).toMatchObject({
        rows: [{ name: 'Phone' }, { name: 'Everyday spending' }],
        closingBalance: '$7,178.00',
    });

    await openTab(page, 'Dashboard');
    await switchAccount(page, 'Joint');
    await expect(page.getByTestId('today-balance')).toHaveText('$7,380.00');
    expect(await readWeek(page, '2027-04-10')).toMatchObject({
        rows: [{ name: 'Gym' }],
        closingBalance: '$6,385.00',
    });
}

test('upgrade: a version 1 backup restores with the same figures', async ({ page }) => {
    const text = readFileSync(resolveFixture('history-v1.json'), 'utf8');
    await openApp(page, { now: TODAY });

    await restoreFromFirstRun(page, { text });
    await page.reload();

    await expectVersion1Figures(page);
});

test('upgrade: a version 1 database opens with the same figures', async ({ page }) => {
    const path = resolveFixture('history-v1.sqlite');
    await page.route(
        ({ pathname }) => pathname === '/version-1.sqlite',
        (route) => route.fulfill({ path }),
    );
    await openApp(page, { now: TODAY, database: '/version-1.sqlite' });
    await page.getByTestId('today-balance').waitFor();

    // The second launch reads what the migration stored.
    await openApp(page, { now: TODAY });

    await expectVersion1Figures(page);
});
