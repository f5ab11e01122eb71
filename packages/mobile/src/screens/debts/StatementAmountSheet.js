import OccurrenceOverrideSheet from '../series/occurrence/OccurrenceOverrideSheet';
import StatementEditor from './StatementEditor';

/** Takes `{seriesId, key}`, a payment of a card that is paid in full. */
function StatementAmountSheet({ route }) {
    return <OccurrenceOverrideSheet route={route} Editor={StatementEditor} />;
}

export default StatementAmountSheet;
