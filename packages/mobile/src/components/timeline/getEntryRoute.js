/** Returns the arguments of `navigate` for a tap on a forecast `entry`. */
export function getEntryRoute(entry) {
    const { kind, seriesId, accountId, reconciliationId } = entry;
    if (kind === 'balanceUpdate') {
        return ['UpdateBalance', { reconciliationId }];
    }
    return seriesId === null ? ['AccountEditor', { accountId }] : ['EntryActions', { entry }];
}
