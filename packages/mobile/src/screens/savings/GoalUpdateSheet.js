import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import HeroAmountField from '../../components/fields/HeroAmountField';
import SaveFooter from '../../components/fields/SaveFooter';
import ItemTile from '../../components/ItemTile';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Sheet from '../../components/layout/Sheet';
import { useCommit } from '../../hooks/useCommit';
import { useEditor } from '../../hooks/useEditor';
import { useFormatters } from '../../hooks/useFormatters';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { updateGoalAmount } from '../../records';
import { nonNegativeAmountSchema } from '../../records/fieldSchemas';
import { readGoalState } from './readGoalState';

/** Sets what the goal with `goalId` holds today. */
function GoalUpdateSheet({ route }) {
    const { goalId } = route.params;
    const { t } = useTranslation();
    const commit = useCommit();
    const { formatMoney } = useFormatters();
    const { goal, savedAmount, locale, currency } = useInitialSelection((state) =>
        readGoalState(state, goalId),
    );
    const editor = useEditor({
        schema: z.object({
            savedAmount: createAmountTextSchema(nonNegativeAmountSchema, { locale, currency }),
        }),
        defaultValues: { savedAmount: '' },
    });

    async function submitAmount(values) {
        const undoMessage = t('goal.updated', { name: goal.name });
        await commit(updateGoalAmount, { goalId, ...values }, { undoMessage });
        editor.closeEditor();
    }

    return (
        <Sheet
            title={t('goal.updateTitle', { name: goal.name })}
            subtitle={t('goal.expectedAmount', { amount: formatMoney(savedAmount, { currency }) })}
            leading={<ItemTile icon={goal.icon} name={goal.name} type="goal" />}
            footer={
                <SaveFooter editor={editor} label={t('goal.saveAmount')} onSave={submitAmount} />
            }
        >
            <ScreenScrollView>
                <HeroAmountField
                    control={editor.control}
                    name="savedAmount"
                    label={t('goal.savedAmount')}
                    hint={t('goal.savedAmountHint')}
                    currency={currency}
                    autoFocus
                />
            </ScreenScrollView>
        </Sheet>
    );
}

export default GoalUpdateSheet;
