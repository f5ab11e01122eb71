/** Returns the EditContext of an edit that is not stored, so its new ids only need to differ. */
export function createPreviewContext(today) {
    let idCount = 0;
    return { today, createId: () => `preview-${(idCount += 1)}` };
}
