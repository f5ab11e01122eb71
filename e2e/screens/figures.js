const { switchAccount } = require('../support/accounts');
const { chooseOption, openTab, pressButton } = require('../support/app');
const { openFreeToSpend } = require('../support/figures');

const LOW = { example: 'low' };

module.exports = [
    { name: 'free-to-spend', open: (page) => openFreeToSpend(page, '900') },
    { name: 'free-to-spend-empty', parameters: LOW, open: openFreeToSpend },
    {
        name: 'free-to-spend-combined',
        parameters: LOW,
        async open(page) {
            await switchAccount(page, 'All accounts');
            await openFreeToSpend(page, '90000');
        },
    },
    {
        name: 'minimum-balance',
        parameters: LOW,
        async open(page) {
            await openFreeToSpend(page);
            await pressButton(page, /^Your minimum/);
            await chooseOption(page, 'Overdraft limit');
        },
    },
    {
        name: 'low-dashboard',
        parameters: LOW,
        open: (page) => page.getByTestId('usual-difference').waitFor(),
    },
    { name: 'low-combined', parameters: LOW, open: (page) => switchAccount(page, 'All accounts') },
    { name: 'low-pay-cycle', parameters: LOW, open: (page) => openTab(page, 'Pay cycle') },
    {
        name: 'low-calendar',
        parameters: LOW,
        async open(page) {
            await openTab(page, 'Weekly');
            await chooseOption(page, 'Calendar');
        },
    },
    {
        name: 'low-savings',
        parameters: LOW,
        async open(page) {
            await switchAccount(page, 'All accounts');
            await openTab(page, 'Savings');
        },
    },
];
