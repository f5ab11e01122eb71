/**
 * Changing a series' type, goal or account for the future splits it into two records. A later edit
 * of the first, on a phone that has not received the split, replaces its end date. The lineage lets
 * every phone restore that end date, so that the two do not both run.
 *
 * @typedef {object} Lineage A series that was never split has none.
 * @property {string} originId The id of the series that was split first.
 * @property {?string} afterDate The last date that belongs to the predecessor.
 * @property {?string} throughDate The `afterDate` of the successor. It outlives the removal of the
 *     end date, which tells a series that the user resumed from one that missed a split.
 */
import { addDays, getEarliestDate, getLatestDate } from '../utils/calendar';
import { compareStrings, groupByField } from '../utils/collections';

/** @returns {Lineage} */
function getLineage({ id, lineage }) {
    return lineage ?? { originId: id, afterDate: null, throughDate: null };
}

/** Returns the lineages of the ended `predecessor` and of its successor, in that order. */
export function splitLineage(predecessor) {
    const lineage = getLineage(predecessor);
    // A resumed series runs beside its first successor on purpose, so a second must not end that.
    if (lineage.throughDate !== null) {
        return [lineage, undefined];
    }
    // The dates order a lineage, so they increase even when a clock has gone back.
    const splitDate = lineage.afterDate
        ? getLatestDate([predecessor.endDate, addDays(lineage.afterDate, 1)])
        : predecessor.endDate;
    return [
        { ...lineage, throughDate: splitDate },
        { originId: lineage.originId, afterDate: splitDate, throughDate: null },
    ];
}

/** Lists the members of each lineage of `seriesRecords`, from the origin to the last successor. */
function listLineages(seriesRecords) {
    const originIds = new Set(seriesRecords.map(({ lineage }) => lineage?.originId));
    const members = seriesRecords
        .filter(({ id, lineage }) => lineage || originIds.has(id))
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
    };
}

/** Ends each of `seriesRecords` that missed a split. Without any, it returns the same array. */
export function applyMissedSplits(seriesRecords) {
    const endedSeriesById = new Map();
    for (const members of listLineages(seriesRecords)) {
        members.forEach(({ series, throughDate }, index) => {
            const splitDate = members[index + 1]?.afterDate;
            if (splitDate && (throughDate === null || throughDate > splitDate)) {
                endedSeriesById.set(series.id, endAtSplit(series, splitDate));
            }
        });
    }
    return endedSeriesById.size === 0
        ? seriesRecords
        : seriesRecords.map((series) => endedSeriesById.get(series.id) ?? series);
}

/** Lists the other members of the lineage of `series` among `seriesRecords`. */
export function listRelatedSeries(seriesRecords, series) {
    const { originId } = getLineage(series);
    return seriesRecords.filter(
        (other) => other.id !== series.id && getLineage(other).originId === originId,
    );
}
