export { compareStrings, groupByField } from '../utils/collections';
