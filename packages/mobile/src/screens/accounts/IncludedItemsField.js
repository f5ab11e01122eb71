import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListGroup from '../../components/ListGroup';
import OccurrenceCheckRow from '../../components/OccurrenceCheckRow';
import Section from '../../components/Section';
import { listAccountOccurrences } from '../../records';
import { selectRecords } from '../../store/selectors';

/** The items on the account's start date, each ticked when the starting balance includes it. */
function IncludedItemsField({ control, accountId }) {
    const { t } = useTranslation();
    const records = useSelector(selectRecords);
    const [startDate, currency] = useWatch({ control, name: ['startDate', 'currency'] });
    const { field } = useController({ control, name: 'includedOccurrenceKeys' });
    const occurrences = useMemo(
        () =>
            listAccountOccurrences(records, accountId, { fromDate: startDate, toDate: startDate }),
        [records, accountId, startDate],
    );

    function setIncluded(key, isIncluded) {
        const otherKeys = field.value.filter((includedKey) => includedKey !== key);
        field.onChange(isIncluded ? [...otherKeys, key] : otherKeys);
    }

    if (occurrences.length === 0) {
        return null;
    }
    return (
        <Section title={t('accounts.includedItems')}>
            <ListGroup>
                {occurrences.map((occurrence) => (
                    <OccurrenceCheckRow
                        key={occurrence.key}
                        occurrence={occurrence}
                        currency={currency}
                        isChecked={field.value.includes(occurrence.key)}
                        onChange={setIncluded}
                    />
                ))}
            </ListGroup>
        </Section>
    );
}

export default IncludedItemsField;
