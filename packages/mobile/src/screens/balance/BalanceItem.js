import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import DatePickerDialog from '../../components/overlays/DatePickerDialog';
import { selectToday } from '../../store/sessionSlice';
import AmountCorrection from './AmountCorrection';
import BalanceItemRow from './BalanceItemRow';

/** A `row` of `update` with the ways to answer it: a tick, an amount, a new date or a skip. */
function BalanceItem({ row, update }) {
    const { t } = useTranslation();
    const today = useSelector(selectToday);
    const [isCorrecting, setIsCorrecting] = useState(false);
    const [isPickingDate, setIsPickingDate] = useState(false);
    const { editor, currency, corrections } = update;
    const { key, status } = row;
    const correctionIndex = corrections.findIndex((correction) => correction.key === key);
    const fieldName = `corrections.${correctionIndex}.text`;
    const hasError = Boolean(editor.form.formState.errors.corrections?.[correctionIndex]);

    function setAnswer(answer) {
        setIsPickingDate(false);
        update.setAnswer(key, answer);
    }

    function openCorrection() {
        update.addCorrection(key);
        setIsCorrecting(true);
    }

    async function closeCorrection() {
        setIsCorrecting(!(await editor.form.trigger(fieldName)));
    }

    function skipItem() {
        if (correctionIndex >= 0) {
            editor.form.setValue(fieldName, '', { shouldValidate: true });
        }
        setIsCorrecting(false);
        setAnswer({ isSkipped: true });
    }

    const pickDate = () => setIsPickingDate(true);
    const linksByStatus = {
        awaited: { label: t('balance.setDate'), onPress: pickDate },
        dated: { label: t('balance.changeDate'), onPress: pickDate },
        skipped: { label: t('balance.restore'), onPress: () => setAnswer({ isCleared: false }) },
    };
    const isFieldShown = isCorrecting || hasError;

    return (
        <>
            <BalanceItemRow
                row={row}
                currency={currency}
                link={linksByStatus[status]}
                isCorrecting={isFieldShown}
                onToggle={() => setAnswer({ isCleared: !row.isCleared })}
                onAmountPress={isFieldShown ? closeCorrection : openCorrection}
            />
            {isFieldShown && (
                <AmountCorrection
                    row={row}
                    control={editor.control}
                    name={fieldName}
                    currency={currency}
                    autoFocus
                    onSkip={skipItem}
                    onDone={closeCorrection}
                />
            )}
            {isPickingDate && (
                <DatePickerDialog
                    title={t('balance.dateTitle', { name: row.name })}
                    label={t('balance.setDate')}
                    date={row.newDate}
                    minDate={today}
                    onSelect={(newDate) => setAnswer({ newDate })}
                    onDismiss={() => setIsPickingDate(false)}
                >
                    <Button variant="secondary" label={t('balance.notComing')} onPress={skipItem} />
                </DatePickerDialog>
            )}
        </>
    );
}

export default BalanceItem;
