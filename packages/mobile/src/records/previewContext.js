/** Returns the EditContext of an edit that is not stored. Every such context yields the same ids. */
export function createPreviewContext(today) {
    let idCount = 0;
    return { today, createId: () => `preview-${(idCount += 1)}` };
}
