import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { createAccountOption } from '../../components/createAccountOption';
import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import HeroAmountField from '../../components/fields/HeroAmountField';
import SelectField from '../../components/fields/SelectField';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Sheet from '../../components/layout/Sheet';
import ListGroup from '../../components/ListGroup';
import { nonNegativeAmountSchema } from '../../records/fieldSchemas';
import { selectScope, selectScopeAccounts } from '../../store/selectors';
import { selectLocale } from '../../store/sessionSlice';
import { selectForecastSummary } from '../../store/summarySelectors';
import FreeToSpendSum from './FreeToSpendSum';
import SpendingAnswer from './SpendingAnswer';

/**
 * The sum behind Free to spend, and from when an amount is affordable. A purchase is paid from one
 * account, so All accounts asks which, starting with the one that has the most free.
 */
function FreeToSpendSheet() {
    const { t } = useTranslation();
    const locale = useSelector(selectLocale);
    const { currency } = useSelector(selectScope);
    const { freeToSpend } = useSelector(selectForecastSummary);
    const accounts = useSelector(selectScopeAccounts).filter(({ id }) =>
        freeToSpend.accounts.some(({ accountId }) => accountId === id),
    );
    const [largestPart] = [...freeToSpend.accounts].sort(
        (left, right) => right.difference - left.difference,
    );
    const amountSchema = createAmountTextSchema(nonNegativeAmountSchema, {
        locale,
        currency,
        emptyAmount: 0,
    });
    const { control } = useForm({
        mode: 'onChange',
        defaultValues: { amount: '', accountId: largestPart?.accountId },
        resolver: zodResolver(z.object({ amount: amountSchema })),
    });
    const [amountText, accountId] = useWatch({ control, name: ['amount', 'accountId'] });
    // Sync can remove the chosen account while the sheet is open.
    const account = accounts.find(({ id }) => id === accountId) ?? accounts[0];
    const amount = amountSchema.safeParse(amountText).data ?? 0;

    return (
        <Sheet
            title={t('freeToSpend.title')}
            footer={account && <SpendingAnswer account={account} amount={amount} />}
        >
            <ScreenScrollView>
                <FreeToSpendSum freeToSpend={freeToSpend} />
                <HeroAmountField
                    control={control}
                    name="amount"
                    label={t('freeToSpend.question')}
                    currency={currency}
                />
                {accounts.length > 1 && (
                    <ListGroup>
                        <SelectField
                            control={control}
                            name="accountId"
                            label={t('freeToSpend.account')}
                            options={accounts.map(createAccountOption)}
                        />
                    </ListGroup>
                )}
            </ScreenScrollView>
        </Sheet>
    );
}

export default FreeToSpendSheet;
