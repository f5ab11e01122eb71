const fs = require('node:fs');
const path = require('node:path');

const TARGET_DIRECTORY = path.join(__dirname, '../../targets/widget');

/** The text of each Swift file of the widget, by file name. */
const SWIFT_SOURCES = Object.fromEntries(
    fs
        .readdirSync(TARGET_DIRECTORY)
        .filter((name) => name.endsWith('.swift'))
        .map((name) => [name, fs.readFileSync(path.join(TARGET_DIRECTORY, name), 'utf8')]),
);

/** Lists the first group of each match of the global `pattern` in the Swift files. */
function listSwiftMatches(pattern) {
    const text = Object.values(SWIFT_SOURCES).join('\n');
    return Array.from(text.matchAll(pattern), ([, group]) => group);
}

module.exports = { listSwiftMatches, SWIFT_SOURCES };
