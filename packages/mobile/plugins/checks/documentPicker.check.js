const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const MODULE_PATH = path.join(
    path.dirname(require.resolve('expo-document-picker/package.json')),
    'ios/DocumentPickerModule.swift',
);

// src/services/files.js deletes the picked file, so it must never be the user's original.
test('the iOS document picker returns a copy of the picked file', () => {
    const source = fs.readFileSync(MODULE_PATH, 'utf8');

    assert.deepEqual(source.match(/asCopy: \w+/g), ['asCopy: true']);
});
