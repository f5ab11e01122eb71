/** A field group is the unit of a merge: the fields of a record that are valid only together. */
import {
    LINK_FIELDS,
    RECORD_SCHEMAS,
    SCHEDULE_FIELDS,
    TABLE_NAMES,
} from '../../../records/schemas';
import { compareStrings, pickFields } from '../../../utils/collections';

const SERIES_GROUPS = {
    schedule: [...SCHEDULE_FIELDS, 'previousSchedules', 'lineage'],
    links: [...LINK_FIELDS, 'previousLinks'],
};

function listContentFields(table) {
    return Object.keys(RECORD_SCHEMAS[table].shape).filter(
        (field) => field !== 'id' && field !== 'updatedAt',
    );
}

/** A schema rule that relates two fields needs both in one group, or a merge could break it. */
const COMPOUND_GROUPS = {
    accounts: {
        start: [
            'startBalance',
            'startDate',
            'currency',
            'includedOccurrenceKeys',
            'earlyOccurrenceKeys',
        ],
        terms: ['type', 'debtTerms'],
    },
    incomeSources: SERIES_GROUPS,
    expenses: SERIES_GROUPS,
    reconciliations: { reconciliation: listContentFields('reconciliations') },
    scenarioChanges: { scenarioChange: listContentFields('scenarioChanges') },
};

function buildGroups(table) {
    const compoundGroups = COMPOUND_GROUPS[table] ?? {};
    const groupedFields = Object.values(compoundGroups).flat();
    const singleFields = listContentFields(table).filter((field) => !groupedFields.includes(field));
    return {
        ...compoundGroups,
        ...Object.fromEntries(singleFields.map((field) => [field, [field]])),
    };
}

const GROUPS_BY_TABLE = Object.fromEntries(TABLE_NAMES.map((table) => [table, buildGroups(table)]));

/** Lists the group names of `table`. A field outside the compound groups is a group of its name. */
export function listGroups(table) {
    return Object.keys(GROUPS_BY_TABLE[table]);
}

export function pickGroup(table, record, group) {
    return pickFields(record, GROUPS_BY_TABLE[table][group]);
}

/** Returns `record` with `values` in place of every field of `group`, optional ones included. */
export function replaceGroup(table, record, group, values) {
    const fields = GROUPS_BY_TABLE[table][group];
    const otherFields = Object.keys(record).filter((field) => !fields.includes(field));
    return { ...pickFields(record, otherFields), ...values };
}

function sortKeys(_key, value) {
    return value && typeof value === 'object' && !Array.isArray(value)
        ? Object.fromEntries(
              Object.entries(value).sort(([left], [right]) => compareStrings(left, right)),
          )
        : value;
}

/** Returns the canonical JSON of `group` in `record`, which is independent of key order. */
export function serializeGroup(table, record, group) {
    return JSON.stringify(pickGroup(table, record, group), sortKeys);
}

export function hasSameGroup(table, record, otherRecord, group) {
    return serializeGroup(table, record, group) === serializeGroup(table, otherRecord, group);
}

/** A group is unset when each of its fields is null, false or 0. */
export function isGroupSet(table, record, group) {
    return Object.values(pickGroup(table, record, group)).some(Boolean);
}
