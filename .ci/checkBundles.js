/** Checks that the bundles of `npm run build` hold no development or test code. */
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../packages/mobile/dist');
const FORBIDDEN_SOURCE =
    /^\/dev\/|^\/packages\/mobile\/(.*\/)?testing\/|\.test\.js$|\/@paytide\/dev\/|\/react-native-web\//;

function readJson(relativePath) {
    return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);

    // FORBIDDEN_SOURCE relies on this form of the paths.
    assert.ok(sources.includes('/packages/mobile/App.js'), `${platform} source map lacks App.js`);
    assert.deepEqual(
        sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
        [],
    );
    console.log(`${platform}: none of the bundle's ${sources.length} modules is development code`);
}
