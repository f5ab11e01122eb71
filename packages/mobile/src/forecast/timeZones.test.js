/** @jest-environment node */
import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { forecastInput } from '../../testing/forecastArbitraries';

/** Jest cannot change its own time zone, so each zone runs this script in a child process. */
const SCRIPT = `
    import { readFileSync } from 'node:fs';
    import { buildForecastSummary, buildTimeline, projectSavings } from '.';

    const results = JSON.parse(readFileSync(0, 'utf8')).map(({ records, query }) => [
        buildTimeline(records, query),
        buildForecastSummary(records, { ...query, today: query.fromDate, weekStart: 1 }),
        projectSavings(records, {
            ...query,
            today: query.fromDate,
            yearCount: 1,
            trialGrowthRatePct: 5,
        }).years,
    ]);
    const offsetMinutes = new Date(2028, 0, 1).getTimezoneOffset();
    console.log(JSON.stringify({ offsetMinutes, results }));
`;

const [bundle] = buildSync({
    stdin: { contents: SCRIPT, resolveDir: __dirname },
    bundle: true,
    platform: 'node',
    write: false,
}).outputFiles;
const inputs = fc.sample(forecastInput, { seed: 20270111, numRuns: 50 });

function runInTimeZone(timeZone) {
    const options = {
        input: JSON.stringify(inputs),
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
    };
    return JSON.parse(execFileSync(process.execPath, ['-e', bundle.text], options));
}

const utcOutput = runInTimeZone('UTC');

test.each([
    ['America/Los_Angeles', 480],
    ['America/Santiago', 180],
    ['Australia/Lord_Howe', -660],
    ['Pacific/Kiritimati', -840],
    ['Pacific/Pago_Pago', 660],
])('results in %s equal those in UTC', (timeZone, offsetMinutes) => {
    expect(runInTimeZone(timeZone)).toEqual({ offsetMinutes, results: utcOutput.results });
});
