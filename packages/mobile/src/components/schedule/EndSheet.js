import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PAYMENT_COUNT } from '../../constants/limits';
import { useFormatters } from '../../hooks/useFormatters';
import Button from '../Button';
import DatePicker from '../datePicker/DatePicker';
import ScreenScrollView from '../layout/ScreenScrollView';
import ListGroup from '../ListGroup';
import OptionRow from '../overlays/OptionRow';
import OverlaySheet from '../overlays/OverlaySheet';
import Stepper from '../Stepper';
import { findLastPaymentDate } from './scheduleDates';

const DEFAULT_PAYMENT_COUNT = 12;

function getEndKind(end) {
    if (end === null) {
        return 'never';
    }
    return end.date ? 'onDate' : 'afterPayments';
}

/** Chooses the `end` of a schedule. Dismissing the sheet keeps a changed, valid count. */
function EndSheet({ value, onSubmit, onDismiss }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const initialCount = value.end?.paymentCount ?? DEFAULT_PAYMENT_COUNT;
    const [kind, setKind] = useState(getEndKind(value.end));
    const [paymentCount, setPaymentCount] = useState(initialCount);
    const kinds = [
        'never',
        'onDate',
        ...(value.frequency === 'irregular' ? [] : ['afterPayments']),
    ];
    const isCounting = kind === 'afterPayments';
    const isCountValid = paymentCount >= 1 && paymentCount <= MAX_PAYMENT_COUNT;
    const lastPaymentDate = isCounting && findLastPaymentDate({ ...value, end: { paymentCount } });
    const submitEnd = (end) => onSubmit({ ...value, end });
    const submitCount = () => submitEnd({ paymentCount });
    const isCountChanged = isCounting && isCountValid && paymentCount !== initialCount;

    return (
        <OverlaySheet
            title={t('schedule.end.title')}
            footer={
                isCounting && (
                    <Button
                        label={t('common.done')}
                        disabled={!isCountValid}
                        onPress={submitCount}
                    />
                )
            }
            onDismiss={isCountChanged ? submitCount : onDismiss}
        >
            <ScreenScrollView>
                <ListGroup role="radiogroup" aria-label={t('schedule.end.title')}>
                    {kinds.map((option) => (
                        <OptionRow
                            key={option}
                            title={t(`schedule.end.${option}`)}
                            isSelected={option === kind}
                            onPress={() => (option === 'never' ? submitEnd(null) : setKind(option))}
                        />
                    ))}
                </ListGroup>
                {kind === 'onDate' && (
                    <ListGroup>
                        <DatePicker
                            label={t('schedule.end.date')}
                            date={value.end?.date ?? null}
                            initialDate={value.anchorDate}
                            onSelect={(date) => submitEnd({ date })}
                        />
                    </ListGroup>
                )}
                {isCounting && (
                    <ListGroup>
                        <Stepper
                            label={t('schedule.end.paymentCount')}
                            value={paymentCount}
                            max={MAX_PAYMENT_COUNT}
                            hint={
                                lastPaymentDate &&
                                t('schedule.end.lastPayment', { date: formatDate(lastPaymentDate) })
                            }
                            error={!isCountValid && { message: 'paymentCountOutOfRange' }}
                            onChange={setPaymentCount}
                        />
                    </ListGroup>
                )}
            </ScreenScrollView>
        </OverlaySheet>
    );
}

export default EndSheet;
