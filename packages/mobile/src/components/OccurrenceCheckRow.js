import { ENTRY_KINDS } from '../constants/entryKinds';
import { useFormatters } from '../hooks/useFormatters';
import Amount from './Amount';
import CheckRow from './CheckRow';

/** A checkbox for whether a stated balance includes `occurrence`, from listAccountOccurrences. */
function OccurrenceCheckRow({ occurrence, currency, isChecked, onChange }) {
    const { formatDate } = useFormatters();
    const { key, name, date, type, signedAmount } = occurrence;
    return (
        <CheckRow
            isChecked={isChecked}
            title={name}
            subtitle={formatDate(date)}
            trailing={
                <Amount
                    value={signedAmount}
                    currency={currency}
                    showPlus
                    color={ENTRY_KINDS[type].amountColor}
                />
            }
            onChange={(isNowChecked) => onChange(key, isNowChecked)}
        />
    );
}

export default OccurrenceCheckRow;
