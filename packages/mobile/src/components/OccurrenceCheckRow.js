import { ENTRY_KINDS } from '../constants/entryKinds';
import { COLORS } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import Amount from './Amount';
import Icon from './Icon';
import ListRow from './ListRow';

/** A checkbox for whether a stated balance includes `occurrence`, from listAccountOccurrences. */
function OccurrenceCheckRow({ occurrence, currency, isChecked, onChange }) {
    const { formatDate } = useFormatters();
    const { key, name, date, type, signedAmount } = occurrence;
    return (
        <ListRow
            role="checkbox"
            aria-checked={isChecked}
            leading={
                <Icon
                    name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                    size={26}
                    color={isChecked ? COLORS.accent : COLORS.textSecondary}
                />
            }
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
            onPress={() => onChange(key, !isChecked)}
        />
    );
}

export default OccurrenceCheckRow;
