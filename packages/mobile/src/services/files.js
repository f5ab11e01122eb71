import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The cache directory into which expo-document-picker copies a picked file on Android. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** iOS identifies a shared file by its uniform type identifier, and Android by its MIME type. */
const UTIS_BY_MIME_TYPE = {
    'application/json': 'public.json',
    'text/csv': 'public.comma-separated-values-text',
};

function deleteCacheDirectory(name) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
        directory.delete();
    }
}

/** The share sheet and the document picker. */
export const files = {
    /**
     * Offers `text` as a UTF-8 file. The file stays in the cache until the next export, because an
     * Android app can read it after the share sheet closes.
     */
    async shareFile({ name, mimeType, text }) {
        deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
        const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
        file.create({ intermediates: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType, UTI: UTIS_BY_MIME_TYPE[mimeType] });
    },

    /** Resolves to `{name, size, readBytes(), deleteCopy()}`, or to null when the user cancels. */
    async pickFile() {
        // No type filter, because storage providers report various MIME types for a JSON file.
        // The iOS picker already returns a copy, and a second one would hide that copy's address.
        const { canceled, assets } = await getDocumentAsync({
            copyToCacheDirectory: Platform.OS === 'android',
        });
        if (canceled) {
            return null;
        }
        const [{ name, uri }] = assets;
        const file = new File(uri);
        return {
            name,
            size: file.size,
            readBytes: () => file.bytes(),
            deleteCopy: () => file.delete(),
        };
    },

    /** Deletes every exported or picked file from the cache. */
    deleteCachedFiles() {
        deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
        deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    },
};
