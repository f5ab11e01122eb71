import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import Button from '../../components/Button';
import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import SaveFooter from '../../components/fields/SaveFooter';
import ScreenList from '../../components/layout/ScreenList';
import Sheet from '../../components/layout/Sheet';
import ListGroupItem from '../../components/ListGroupItem';
import OccurrenceCheckRow from '../../components/OccurrenceCheckRow';
import Section from '../../components/Section';
import { useCommit } from '../../hooks/useCommit';
import { useEditor } from '../../hooks/useEditor';
import { useFormatters } from '../../hooks/useFormatters';
import { deleteReconciliation, saveReconciliation } from '../../records';
import { balanceSchema } from '../../records/fieldSchemas';
import { selectLocale, selectToday } from '../../store/sessionSlice';
import { formatAmountInput } from '../../utils/moneyFormat';
import ReportedBalanceField from './ReportedBalanceField';

/** Records what the bank shows today, or edits or removes an earlier `update`. */
function BalanceEditor({ records, update }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const commit = useCommit();
    const locale = useSelector(selectLocale);
    const today = useSelector(selectToday);
    const { account, stored, date, items } = update;
    const { currency } = account;
    const editor = useEditor({
        schema: z.object({
            reportedBalance: createAmountTextSchema(balanceSchema, { locale, currency }),
            isClearedByKey: z.record(z.string(), z.boolean()),
        }),
        defaultValues: {
            reportedBalance: stored
                ? formatAmountInput(stored.reportedBalance, { locale, currency })
                : '',
            isClearedByKey: {},
        },
    });
    const { field: answers } = useController({ control: editor.control, name: 'isClearedByKey' });

    async function saveBalance(values) {
        await commit(
            saveReconciliation,
            { ...update.target, ...values },
            { undoMessage: t('balance.saved') },
        );
        editor.closeEditor();
    }

    async function removeUpdate() {
        await commit(
            deleteReconciliation,
            { id: stored.id },
            { undoMessage: t('balance.removed') },
        );
        editor.closeEditor();
    }

    return (
        <Sheet
            title={t(stored ? 'balance.editTitle' : 'balance.title')}
            subtitle={account.name}
            footer={
                <SaveFooter editor={editor} label={t('balance.save')} onSave={saveBalance}>
                    {stored && (
                        <Button
                            variant="danger"
                            label={t('balance.remove')}
                            onPress={() => editor.runAction(removeUpdate)}
                        />
                    )}
                </SaveFooter>
            }
        >
            <ScreenList
                data={items}
                keyExtractor={(item) => item.key}
                ListHeaderComponent={
                    <>
                        <ReportedBalanceField
                            control={editor.control}
                            records={records}
                            update={update}
                            label={
                                date === today
                                    ? t('balance.bankShowsNow')
                                    : t('balance.bankShowedOn', { date: formatDate(date) })
                            }
                        />
                        {items.length > 0 && <Section title={t('balance.goneThrough')} />}
                    </>
                }
                renderItem={({ item, index }) => (
                    <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
                        <OccurrenceCheckRow
                            occurrence={item}
                            currency={currency}
                            isChecked={answers.value[item.key] ?? item.isCleared}
                            onChange={(key, isChecked) =>
                                answers.onChange({ ...answers.value, [key]: isChecked })
                            }
                        />
                    </ListGroupItem>
                )}
            />
        </Sheet>
    );
}

export default BalanceEditor;
