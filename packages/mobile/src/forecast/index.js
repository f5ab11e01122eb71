export { sumAmounts } from './amounts';
export { projectAccountBalances, projectDailyBalances } from './ledger';
export { listScheduledDates, shiftWeekendDate } from './schedules';
export { findNextOccurrences, listSeriesOccurrences } from './seriesOccurrences';
