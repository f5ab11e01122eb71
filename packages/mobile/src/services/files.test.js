import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { files } from './files';

const ORIGINAL_URI = 'content://downloads/backup.json';
const mockStoredUris = new Set();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({ delete: () => mockStoredUris.delete(uri) })),
}));

/** Picks a file as the native modules do. iOS always makes a temporary copy, and Android does not. */
async function pickDocument({ copyToCacheDirectory }) {
    const uris = [
        ORIGINAL_URI,
        Platform.OS === 'ios' && 'file:///tmp/Inbox/backup.json',
        copyToCacheDirectory && 'file:///cache/DocumentPicker/copy.json',
    ].filter(Boolean);
    uris.forEach((uri) => mockStoredUris.add(uri));
    return { canceled: false, assets: [{ name: 'backup.json', uri: uris.at(-1) }] };
}

test.each(['ios', 'android'])('deleteCopy leaves only the original file on %s', async (os) => {
    jest.replaceProperty(Platform, 'OS', os);
    getDocumentAsync.mockImplementation(pickDocument);
    mockStoredUris.clear();

    (await files.pickFile()).deleteCopy();

    expect([...mockStoredUris]).toEqual([ORIGINAL_URI]);
});
