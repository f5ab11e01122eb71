import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/Amount';
import FieldMessage from '../../../components/fields/FieldMessage';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { sortByField } from '../../../utils/collections';
import AddRow from '../AddRow';
import DatedAmountDialog from './DatedAmountDialog';
import { useLatestItems } from './useLatestItems';

/**
 * A form's list of `{[dateField], amount}` items, with add, edit and remove. `name` is
 * 'adjustments' or 'irregularPays', and also selects the strings. `originalAmount` is shown
 * before the first item, and is not editable. The dialog starts open on `initialEditedItem`.
 */
function DatedAmountsField({
    control,
    name,
    dateField,
    currency,
    originalAmount = null,
    initialEditedItem = null,
    requiresDistinctDates = false,
}) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { field, fieldState } = useController({ control, name });
    const { visibleItems, action } = useLatestItems(field.value);
    const [editedItem, setEditedItem] = useState(initialEditedItem);
    const otherItems = field.value.filter((item) => item !== editedItem);

    function applyItems(items) {
        setEditedItem(null);
        field.onChange(sortByField(items, dateField));
    }

    return (
        <Section title={t(`series.${name}.title`)} action={action}>
            <ListGroup>
                {originalAmount !== null && !action && (
                    <ListRow
                        accessible
                        title={t('series.adjustments.original')}
                        trailing={
                            <Amount
                                value={originalAmount}
                                currency={currency}
                                color="textSecondary"
                            />
                        }
                    />
                )}
                {visibleItems.map((item, index) => (
                    <ListRow
                        key={index}
                        title={t(`series.${name}.row`, { date: formatDate(item[dateField]) })}
                        trailing={<Amount value={item.amount} currency={currency} />}
                        hasChevron
                        onPress={() => setEditedItem(item)}
                    />
                ))}
                <AddRow
                    title={t(`series.${name}.add`)}
                    subtitle={field.value.length === 0 && t(`series.${name}.hint`)}
                    onPress={() => setEditedItem({ [dateField]: null, amount: null })}
                />
            </ListGroup>
            <FieldMessage error={fieldState.error} />
            {editedItem && (
                <DatedAmountDialog
                    stringsKey={`series.${name}`}
                    date={editedItem[dateField]}
                    amount={editedItem.amount}
                    currency={currency}
                    excludedDates={
                        requiresDistinctDates ? otherItems.map((item) => item[dateField]) : []
                    }
                    onSubmit={({ date, amount }) =>
                        applyItems([...otherItems, { ...editedItem, [dateField]: date, amount }])
                    }
                    onRemove={editedItem.amount !== null && (() => applyItems(otherItems))}
                    onDismiss={() => setEditedItem(null)}
                />
            )}
        </Section>
    );
}

export default DatedAmountsField;
