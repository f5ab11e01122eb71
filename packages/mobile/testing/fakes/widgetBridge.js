/** Records each published snapshot in `snapshots`, oldest first. */
export function createFakeWidgetBridge() {
    const snapshots = [];
    return {
        snapshots,
        async publishSnapshot(snapshot) {
            snapshots.push(snapshot);
        },
    };
}
