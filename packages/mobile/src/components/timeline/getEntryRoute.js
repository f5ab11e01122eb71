/** Returns the arguments of `navigate` for a tap on a forecast `entry`. */
export function getEntryRoute(entry) {
    const { kind, accountId, reconciliationId } = entry;
    if (kind === 'balanceUpdate') {
        return ['UpdateBalance', { reconciliationId }];
    }
    return kind === 'interest' ? ['AccountEditor', { accountId }] : ['EntryActions', { entry }];
}
