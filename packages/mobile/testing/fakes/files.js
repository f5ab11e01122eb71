/** An in-memory share sheet and picker. `cachedFiles` lists what a phone would hold in its cache. */
export function createFakeFiles() {
    let selectedFile = null;

    const files = {
        cachedFiles: [],

        /** Sets the file that the next pickFile call returns. Otherwise the picker is cancelled. */
        selectFile({ name = 'backup.json', text }) {
            selectedFile = { name, text };
        },

        async shareFile(file) {
            files.cachedFiles = [file];
        },

        async pickFile() {
            const file = selectedFile;
            selectedFile = null;
            if (file === null) {
                return null;
            }
            const bytes = new Uint8Array(Buffer.from(file.text));
            files.cachedFiles.push(file);
            return {
                name: file.name,
                size: bytes.length,
                readBytes: async () => bytes,
                deleteCopy() {
                    files.cachedFiles = files.cachedFiles.filter((other) => other !== file);
                },
            };
        },

        deleteCachedFiles() {
            files.cachedFiles = [];
        },
    };
    return files;
}
