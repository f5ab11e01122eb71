const MARKER_KINDS = ['income', 'bill', 'allocation', 'transfer'];

const MARKER_KIND_BY_ENTRY_KIND = {
    transferIn: 'transfer',
    transferOut: 'transfer',
    payment: 'transfer',
    interest: 'bill',
};

/** Returns the members of MARKER_KINDS that occur in `entries`. Late income has no marker. */
export function listMarkerKinds(entries) {
    const kinds = new Set(
        entries
            .filter(({ timing }) => timing !== 'awaited')
            .map(({ kind }) => MARKER_KIND_BY_ENTRY_KIND[kind] ?? kind),
    );
    return MARKER_KINDS.filter((kind) => kinds.has(kind));
}
