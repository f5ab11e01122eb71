import { useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Amount from '../../components/Amount';
import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import FormRow from '../../components/fields/FormRow';
import ItemTile from '../../components/ItemTile';
import ScreenList from '../../components/layout/ScreenList';
import ListGroupItem from '../../components/ListGroupItem';
import OverlaySheet from '../../components/overlays/OverlaySheet';
import { useFormatters } from '../../hooks/useFormatters';
import { listStartingItems } from '../../records';
import { findRecord } from '../../records/recordQueries';
import { selectRecords } from '../../store/selectors';

/** A row that opens the items around the start date, each ticked if the starting balance holds it. */
function StartingItemsField({ control, accountId }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const records = useSelector(selectRecords);
    const [startDate, currency] = useWatch({ control, name: ['startDate', 'currency'] });
    const { field } = useController({ control, name: 'isClearedByKey' });
    const [isOpen, setIsOpen] = useState(false);
    const items = useMemo(
        () =>
            findRecord(records, 'accounts', accountId)
                ? listStartingItems(records, { accountId, startDate })
                : [],
        [records, accountId, startDate],
    );
    const isChecked = ({ key, isCleared }) => field.value[key] ?? isCleared;
    const closeSheet = () => setIsOpen(false);

    function setChecked({ key, isCleared }, isNowChecked) {
        const { [key]: previousAnswer, ...answers } = field.value;
        field.onChange(isNowChecked === isCleared ? answers : { ...answers, [key]: isNowChecked });
    }

    function describeDate(item) {
        const date = formatDate(item.date, 'monthDay');
        if (item.date === startDate || !isChecked(item)) {
            return date;
        }
        const context = item.signedAmount > 0 ? 'incoming' : undefined;
        return t('accounts.startingItems.early', { date, context });
    }

    function renderItem({ item, index }) {
        return (
            <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
                <CheckRow
                    isChecked={isChecked(item)}
                    leading={<ItemTile icon={item.icon} name={item.name} type={item.type} />}
                    title={item.name}
                    subtitle={describeDate(item)}
                    trailing={
                        <Amount
                            value={item.signedAmount}
                            currency={currency}
                            showPlus
                            color={item.signedAmount > 0 && 'income'}
                        />
                    }
                    onChange={(isNowChecked) => setChecked(item, isNowChecked)}
                />
            </ListGroupItem>
        );
    }

    if (items.length === 0) {
        return null;
    }
    return (
        <>
            <FormRow
                label={t('accounts.startingItems.label')}
                value={t('accounts.startingItems.count', { count: items.filter(isChecked).length })}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OverlaySheet
                    title={t('accounts.startingItems.title')}
                    subtitle={t('accounts.startingItems.subtitle', {
                        date: formatDate(startDate, 'monthDay'),
                    })}
                    footer={<Button label={t('common.done')} onPress={closeSheet} />}
                    onDismiss={closeSheet}
                >
                    <ScreenList data={items} renderItem={renderItem} />
                </OverlaySheet>
            )}
        </>
    );
}

export default StartingItemsField;
