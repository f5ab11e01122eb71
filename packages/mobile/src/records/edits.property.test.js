import { listSeries, projectDailyBalances } from '../forecast';
import { addDays } from '../utils/calendar';
import { checkHistories, START_DATE } from './testing/editHistories';
import { readOccurrences, readSeriesState } from './seriesState';

function projectPast(records, accountIds, today) {
    return accountIds.map((id) =>
        projectDailyBalances(records, { accountIds: [id], fromDate: START_DATE, toDate: today }),
    );
}

function listNearbyPayments(records, seriesId, today) {
    return readOccurrences(readSeriesState(records, seriesId))
        .listBetween(addDays(today, -60), addDays(today, 400))
        .filter(({ isSkipped }) => !isSkipped);
}

test('no default edit of a series, goal or account changes a past balance', () => {
    checkHistories(({ isDefaultEdit, records, nextRecords, today }) => {
        if (isDefaultEdit) {
            const accountIds = nextRecords.accounts.map(({ id }) => id);
            expect(projectPast(nextRecords, accountIds, today)).toEqual(
                projectPast(records, accountIds, today),
            );
        }
    });
});

test('no default edit writes a stated balance', () => {
    checkHistories(({ isDefaultEdit, changeSet }) => {
        if (isDefaultEdit) {
            expect(changeSet.upserts.filter(({ table }) => table === 'reconciliations')).toEqual(
                [],
            );
        }
    });
});

test('a balance update writes no stated balance of another account', () => {
    checkHistories(({ action, input, changeSet }) => {
        if (action === 'updateBalance') {
            const accountIds = changeSet.upserts
                .filter(({ table }) => ['accounts', 'reconciliations'].includes(table))
                .map(({ record }) => record.accountId ?? record.id);
            expect(new Set(accountIds)).toEqual(new Set([input.accountId]));
        }
    });
});

test('no edit makes an occurrence exist twice', () => {
    checkHistories(({ nextRecords, today }) => {
        listSeries(nextRecords).forEach(({ id }) => {
            const keys = listNearbyPayments(nextRecords, id, today).map(({ key }) => key);
            expect(keys).toEqual([...new Set(keys)]);
        });
    });
});
