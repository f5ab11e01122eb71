import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import HeroAmountField from '../../components/fields/HeroAmountField';
import SaveFooter from '../../components/fields/SaveFooter';
import ItemTile from '../../components/ItemTile';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Sheet from '../../components/layout/Sheet';
import { useEditor } from '../../hooks/useEditor';
import { useFormatters } from '../../hooks/useFormatters';
import { saveStatementAmount } from '../../records';
import { nonNegativeAmountSchema } from '../../records/fieldSchemas';
import { formatAmountInput } from '../../utils/moneyFormat';
import { useConfirmedCommit } from '../series/useConfirmedCommit';

/** Takes the amount of a card's real statement for one `occurrence` of its payment. */
function StatementEditor({ series, occurrence, locale, currency }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const commitConfirmed = useConfirmedCommit();
    const { id: seriesId, name, icon } = series;
    const { key, date, amount: storedAmount, baseAmount } = occurrence;
    const editor = useEditor({
        schema: z.object({
            amount: createAmountTextSchema(nonNegativeAmountSchema, { locale, currency }),
        }),
        defaultValues: {
            amount:
                storedAmount === baseAmount
                    ? ''
                    : formatAmountInput(storedAmount, { locale, currency }),
        },
    });

    async function saveAmount({ amount }) {
        const options = { name, undoMessage: t('debts.statement.saved') };
        if (await commitConfirmed(saveStatementAmount, { seriesId, key, amount }, options)) {
            editor.closeEditor();
        }
    }

    return (
        <Sheet
            title={name}
            subtitle={t('debts.statement.due', { date: formatDate(date) })}
            leading={<ItemTile icon={icon} name={name} type="transfer" />}
            footer={<SaveFooter editor={editor} label={t('common.save')} onSave={saveAmount} />}
        >
            <ScreenScrollView>
                <HeroAmountField
                    control={editor.control}
                    name="amount"
                    label={t('debts.statement.amount')}
                    hint={t('debts.statement.expected', { amount: formatMoney(baseAmount) })}
                    currency={currency}
                    autoFocus
                />
            </ScreenScrollView>
        </Sheet>
    );
}

export default StatementEditor;
