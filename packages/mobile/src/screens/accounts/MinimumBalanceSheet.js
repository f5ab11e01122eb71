import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import HeroAmountField from '../../components/fields/HeroAmountField';
import SegmentedField from '../../components/fields/SegmentedField';
import { nonNegativeAmountSchema } from '../../records/fieldSchemas';
import { selectLocale } from '../../store/sessionSlice';
import { formatAmountInput } from '../../utils/moneyFormat';
import ItemSheet from '../series/editor/ItemSheet';

const KINDS = ['buffer', 'overdraft'];

/** Edits a minimum as a buffer or an overdraft limit. `onSubmit` gets it signed; empty is 0. */
function MinimumBalanceSheet({ minimumBalance, currency, onSubmit, onDismiss }) {
    const { t } = useTranslation();
    const moneyOptions = { locale: useSelector(selectLocale), currency };
    const form = useForm({
        defaultValues: {
            kind: minimumBalance < 0 ? 'overdraft' : 'buffer',
            amount:
                minimumBalance === 0
                    ? ''
                    : formatAmountInput(Math.abs(minimumBalance), moneyOptions),
        },
        resolver: zodResolver(
            z.object({
                kind: z.enum(KINDS),
                amount: createAmountTextSchema(nonNegativeAmountSchema, {
                    ...moneyOptions,
                    emptyAmount: 0,
                }),
            }),
        ),
    });
    const { control } = form;
    const kind = useWatch({ control, name: 'kind' });
    return (
        <ItemSheet
            title={t('minimumBalance.title')}
            form={form}
            onSubmit={({ amount }) =>
                onSubmit(kind === 'overdraft' && amount > 0 ? -amount : amount)
            }
            onDismiss={onDismiss}
        >
            <SegmentedField
                control={control}
                name="kind"
                label={t('minimumBalance.kind')}
                options={KINDS.map((value) => ({
                    value,
                    label: t(`minimumBalance.${value}.label`),
                }))}
            />
            <HeroAmountField
                control={control}
                name="amount"
                label={t(`minimumBalance.${kind}.amount`)}
                hint={t(`minimumBalance.${kind}.hint`)}
                currency={currency}
            />
        </ItemSheet>
    );
}

export default MinimumBalanceSheet;
