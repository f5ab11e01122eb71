const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

/** Gradle merges these manifests into the app's, so the prebuild output does not show them. */
const LIBRARY_DIRECTORY = path.join(
    path.dirname(require.resolve('react-native-android-widget/package.json')),
    'android/src',
);

/** Lists the names of the library's Java and XML files whose text matches `pattern`. */
function listMatchingFiles(pattern) {
    return fs
        .readdirSync(LIBRARY_DIRECTORY, { recursive: true })
        .filter((filePath) => /\.(java|xml)$/.test(filePath))
        .filter((filePath) =>
            pattern.test(fs.readFileSync(path.join(LIBRARY_DIRECTORY, filePath), 'utf8')),
        )
        .map((filePath) => path.basename(filePath))
        .sort();
}

test('the Android widget library has no content provider', () => {
    assert.deepEqual(listMatchingFiles(/<provider|ContentProvider/), []);
});

test('the Android widget library passes images to the launcher as bitmaps', () => {
    assert.deepEqual(listMatchingFiles(/setImageViewUri/), []);
    assert.deepEqual(listMatchingFiles(/setImageViewBitmap/), [
        'RNWidget.java',
        'RNWidgetCollectionService.java',
    ]);
});
