/** A download in place of the share sheet, and a file input in place of the document picker. */
export const files = {
    async shareFile({ name, mimeType, text }) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        link.download = name;
        link.click();
        URL.revokeObjectURL(link.href);
    },

    pickFile() {
        return new Promise((resolve) => {
            const input = document.createElement('input');
            input.type = 'file';
            input.addEventListener('cancel', () => resolve(null));
            input.addEventListener('change', () => {
                const [file] = input.files;
                resolve({
                    name: file.name,
                    size: file.size,
                    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
                    deleteCopy() {},
                });
            });
            input.click();
        });
    },

    // A browser keeps no copy of a downloaded or picked file for the page.
    deleteCachedFiles() {},
};
