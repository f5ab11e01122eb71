const { expect, test } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const { getText, openApp } = require('./support/app');

/** Today is Wednesday, January 13, so a week that starts on Monday ends on Sunday the 17th. */
const CASES = [
    { locale: 'en-GB', typed: '1,234.56', amount: '£1,234.56', weekEnd: /Sun,? 17 Jan$/ },
    { locale: 'de-DE', typed: '1.234,56', amount: '1.234,56 €', weekEnd: /Sun,? 17 Jan$/ },
    { locale: 'fr-FR', typed: '1 234,56', amount: '1 234,56 €', weekEnd: /Sun,? 17 Jan$/ },
    { locale: 'en-IN', typed: '1,23,456.78', amount: '₹1,23,456.78', weekEnd: /Sat,? 16 Jan$/ },
    { locale: 'ja-JP', typed: '85000', amount: '￥85,000', weekEnd: /Sat, Jan 16$/ },
];

for (const { locale, typed, amount, weekEnd } of CASES) {
    test(`locales: ${locale} sets the currency, amounts, dates and first weekday`, async ({
        page,
    }) => {
        await openApp(page, { locale });

        await createFirstAccount(page, { name: 'Personal', balance: typed });

        await expect(page.getByTestId('week-closing-balance')).toHaveText(amount);
        await expect(getText(page, /^Left at week's end/)).toHaveText(weekEnd);
    });
}
