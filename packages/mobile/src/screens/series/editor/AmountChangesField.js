import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import AmountChangeSheet from './AmountChangeSheet';
import { describeAmountChange, summarizeAmountChanges } from './describeAmountChange';
import ItemListRow from './ItemListRow';
import { listAmountChanges, replaceAmountChange } from './listEdits';

const NEW_CHANGE = { date: null, amount: null, yearlyIncreasePct: 0 };

/** The row of the form value `amountEdits`: new amounts and yearly increases, each from a date. */
function AmountChangesField({ control, draft, storedValues: { firstAmount, amountChanges } }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { field } = useController({ control, name: 'amountEdits' });
    const anchorDate = useWatch({ control, name: 'schedule.anchorDate' });
    const changes = listAmountChanges(amountChanges, field.value);

    return (
        <ItemListRow
            label={t('series.amountChanges.title')}
            value={summarizeAmountChanges(changes, draft, formatters)}
            listSubtitle={
                firstAmount &&
                t('series.amountChanges.firstAmount', {
                    amount: formatters.formatMoney(firstAmount, { currency: draft.currency }),
                })
            }
            addLabel={t('series.amountChanges.add')}
            items={changes}
            newItem={NEW_CHANGE}
            describeItem={(change) => describeAmountChange(change, draft, formatters)}
            renderItemSheet={(sheetProps) => (
                <AmountChangeSheet
                    draft={draft}
                    otherChanges={changes.filter(({ date }) => date !== sheetProps.item.date)}
                    firstDate={draft.values.id === null ? anchorDate : null}
                    {...sheetProps}
                />
            )}
            onReplace={(item, values) =>
                field.onChange(replaceAmountChange(field.value, item, values))
            }
        />
    );
}

export default AmountChangesField;
