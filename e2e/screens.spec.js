const { readdirSync } = require('node:fs');
const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');

const { openApp } = require('./support/app');
const { findLayoutDefects, waitForStableLayout } = require('./support/layout');

const STATES_DIRECTORY = path.join(__dirname, 'screens');
const DEFAULT_EXAMPLES = ['typical', 'negative', 'longNames', 'largest'];

/** The themes share one geometry, so each further width is checked in one of them. */
const VIEWS = [
    { colorScheme: 'light', width: 390, height: 844, runsAxe: true },
    { colorScheme: 'dark', width: 390, height: 844, runsAxe: true },
    { colorScheme: 'dark', width: 320, height: 568 },
    { colorScheme: 'light', width: 430, height: 932 },
];

/** Rules about the structure of a web page, which a phone screen does not have. */
const WEB_PAGE_RULES = [
    'landmark-one-main',
    'page-has-heading-one',
    'region',
    'scrollable-region-focusable',
];

/** Each file in screens/ exports states: `{name, parameters?, open(page)}`. */
const STATES = readdirSync(STATES_DIRECTORY).flatMap((file) =>
    require(path.join(STATES_DIRECTORY, file)),
);

async function findAxeViolations(page) {
    const { violations } = await new AxeBuilder({ page })
        .disableRules(WEB_PAGE_RULES)
        // The stack hides covered screens from screen readers, and only a browser can tab into them.
        .exclude('[aria-hidden="true"]')
        .setLegacyMode()
        .analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
    );
}

for (const { name, parameters, open } of STATES) {
    for (const query of parameters
        ? [parameters]
        : DEFAULT_EXAMPLES.map((example) => ({ example }))) {
        const variant = Object.values(query).join('-') || 'fresh';

        test(`screens: ${name}, ${variant}`, async ({ page }) => {
            const errors = [];
            page.on(
                'console',
                (message) => message.type() === 'error' && errors.push(message.text()),
            );
            page.on('pageerror', (error) => errors.push(error.message));
            await openApp(page, query);
            await open(page);

            for (const { colorScheme, width, height, runsAxe } of VIEWS) {
                const view = `${colorScheme}-${width}`;
                await page.emulateMedia({ colorScheme });
                await page.setViewportSize({ width, height });
                await waitForStableLayout(page);
                await page.screenshot({
                    path: `test-results/screens/${name}-${variant}-${view}.png`,
                });
                expect.soft(await findLayoutDefects(page), `layout in ${view}`).toEqual([]);
                if (runsAxe) {
                    expect.soft(await findAxeViolations(page), `axe in ${view}`).toEqual([]);
                }
            }
            expect(errors).toEqual([]);
        });
    }
}
