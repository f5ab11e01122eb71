import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import HeroAmountField from '../../components/fields/HeroAmountField';
import { useFormatters } from '../../hooks/useFormatters';
import { previewReconciliation } from '../../records';
import { selectLocale } from '../../store/sessionSlice';
import { parseAmount } from '../../utils/money';

/** The bank's figure, above the forecast for the ticked items and the difference between them. */
function ReportedBalanceField({ control, records, update, label }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const locale = useSelector(selectLocale);
    const text = useWatch({ control, name: 'reportedBalance' });
    const isClearedByKey = useWatch({ control, name: 'isClearedByKey' });
    const { account, date, target } = update;
    const { currency } = account;
    const { expectedBalance } = useMemo(
        () => previewReconciliation(records, { ...target, isClearedByKey }, { today: date }),
        [records, target, isClearedByKey, date],
    );
    const reportedBalance = parseAmount(text, { locale, currency });
    const forecast = formatMoney(expectedBalance, { currency });
    const hint =
        reportedBalance === null
            ? t('balance.forecast', { forecast })
            : t('balance.forecastAndDifference', {
                  forecast,
                  difference: formatMoney(reportedBalance - expectedBalance, {
                      currency,
                      showPlus: true,
                  }),
              });
    return (
        <HeroAmountField
            control={control}
            name="reportedBalance"
            label={label}
            hint={hint}
            currency={currency}
            hasSignControl
            autoFocus={!update.stored}
        />
    );
}

export default ReportedBalanceField;
