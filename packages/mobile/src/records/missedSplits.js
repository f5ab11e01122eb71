/**
 * The upgrade step that works across records. Version 1 changed a series' links by splitting it: it
 * ended the record and started a successor. A phone that had not received the split could overwrite
 * that end date, which version 1 then derived from `lineage` on every read. This step stores it.
 *
 * @typedef {object} Lineage A series that was never split has none.
 * @property {string} originId The id of the series that was split first.
 * @property {?string} afterDate The last date that belongs to the predecessor.
 * @property {?string} throughDate The `afterDate` of the successor. It outlives the removal of the
 *     end date, which distinguishes a series that the user resumed from one that missed a split.
 */
import { getEarliestDate } from '../utils/calendar';
import { compareStrings, groupByField } from '../utils/collections';
import { removeOrphans } from './orphans';
import { SERIES_TABLES } from './schemas';

/** @returns {Lineage} */
function getLineage({ id, lineage }) {
    return lineage ?? { originId: id, afterDate: null, throughDate: null };
}

/** Lists the members of each lineage of `seriesRecords`, from the origin to the last successor. */
function listLineages(seriesRecords) {
    const members = seriesRecords
        .map((series) => ({ series, ...getLineage(series) }))
        .sort(
            (left, right) =>
                compareStrings(left.afterDate ?? '', right.afterDate ?? '') ||
                compareStrings(left.series.id, right.series.id),
        );
    return [...groupByField(members, 'originId').values()];
}

function endAtSplit(series, throughDate) {
    const endSchedule = (schedule) => ({
        ...schedule,
        endDate: getEarliestDate([schedule.endDate ?? throughDate, throughDate]),
    });
    return {
        ...endSchedule(series),
        previousSchedules: series.previousSchedules.map(endSchedule),
        lineage: { ...getLineage(series), throughDate },
        updatedAt: series.updatedAt + 1,
    };
}

function endMissedMembers(members) {
    return members.flatMap(({ series, throughDate }, index) => {
        const splitDate = members[index + 1]?.afterDate;
        const hasMissedSplit = splitDate && (throughDate === null || throughDate > splitDate);
        return hasMissedSplit ? [endAtSplit(series, splitDate)] : [];
    });
}

/**
 * Returns the series of the upgraded `records` that missed a split, each ended at it. An orphaned
 * successor ends nothing. A result records its split in `lineage`, so no later call ends it again.
 * Its `updatedAt` is 1 ms later, so that it replaces the synced version but no later edit.
 *
 * @returns {{incomeSources: object[], expenses: object[]}} Only the changed records.
 */
export function endMissedSplits(records) {
    const linkedRecords = removeOrphans(records);
    return Object.fromEntries(
        SERIES_TABLES.map((table) => [
            table,
            listLineages(linkedRecords[table]).flatMap(endMissedMembers),
        ]),
    );
}
