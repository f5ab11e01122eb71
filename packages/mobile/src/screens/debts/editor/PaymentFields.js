import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import ColumnRow from '../../../components/ColumnRow';
import { createAccountOption } from '../../../components/createAccountOption';
import AmountField from '../../../components/fields/AmountField';
import PercentField from '../../../components/fields/PercentField';
import SegmentedField from '../../../components/fields/SegmentedField';
import SelectField from '../../../components/fields/SelectField';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import DayOfMonthField from './DayOfMonthField';
import RateChangeFields from './RateChangeFields';

const PAYMENT_RULES = ['statement', 'fixed'];
const MIN_FIELD_WIDTH = 150;

/** How a card or loan is paid, and its terms. `layout` is the result of readFormLayout. */
function PaymentFields({ control, draft, layout }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { type, account, payment, payingAccounts } = draft;
    const { currency, hasNewPayment, hasPayment, isPaidInFull } = layout;
    const getFieldProps = (name, labelKey = name) => ({
        control,
        name,
        label: t(`debts.editor.${labelKey}`),
    });

    return (
        <>
            {type === 'card' && hasPayment && (
                <SegmentedField
                    {...getFieldProps('paymentRule', 'rule')}
                    options={PAYMENT_RULES.map((value) => ({
                        value,
                        label: t(`debts.editor.rules.${value}`),
                    }))}
                />
            )}
            <ListGroup>
                {payment ? (
                    <ListRow
                        title={t('debts.editor.schedule')}
                        hasChevron
                        onPress={() =>
                            navigation.navigate('SeriesEditor', { seriesId: payment.id })
                        }
                    />
                ) : (
                    <SelectField
                        {...getFieldProps('payingAccountId', 'payingAccount')}
                        hint={!hasPayment && t('debts.editor.noPaymentHint')}
                        options={payingAccounts.map(createAccountOption)}
                    />
                )}
                {hasNewPayment && <DayOfMonthField {...getFieldProps('dueDay')} />}
                {(type === 'card' || account) && (
                    <DayOfMonthField
                        {...getFieldProps(
                            'statementDay',
                            type === 'card' ? 'statementDay' : 'interestDay',
                        )}
                        emptyLabel={!account && !isPaidInFull && t('debts.editor.sameAsDueDay')}
                    />
                )}
            </ListGroup>
            {isPaidInFull && hasNewPayment && (
                <AmountField
                    {...getFieldProps('statementAmount')}
                    hint={t('debts.editor.statementAmountHint')}
                    currency={currency}
                />
            )}
            {!isPaidInFull && (
                <>
                    <ColumnRow minColumnWidth={MIN_FIELD_WIDTH}>
                        {hasPayment && (
                            <AmountField {...getFieldProps('paymentAmount')} currency={currency} />
                        )}
                        <PercentField {...getFieldProps('interestRatePct', 'rate')} />
                    </ColumnRow>
                    {account && (
                        <AppText variant="caption">{t('debts.editor.changesHint')}</AppText>
                    )}
                    <RateChangeFields control={control} />
                </>
            )}
        </>
    );
}

export default PaymentFields;
