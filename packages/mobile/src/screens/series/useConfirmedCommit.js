import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useDialog } from '../../components/overlays/DialogProvider';
import { useCommit } from '../../hooks/useCommit';
import { useFormatters } from '../../hooks/useFormatters';
import { createPreviewContext } from '../../records';
import { selectAccountById, selectRecords } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import { describeOverride } from './describeOverride';

/**
 * Returns `commitConfirmed(edit, input, {name, currency?, undoMessage})` for an edit of a series or
 * an occurrence. It asks the Questions of the edit, and commits it with the answers. It resolves to
 * false on cancel, and rejects as `commit` does.
 */
export function useConfirmedCommit() {
    const { t } = useTranslation();
    const store = useStore();
    const commit = useCommit();
    const showDialog = useDialog();
    const formatters = useFormatters();

    function describeBalance({ accountId, date }) {
        const account = selectAccountById(store.getState(), accountId).name;
        return { account, date: formatters.formatDate(date) };
    }

    /** Resolves to true without a dialog when `lines` is empty. */
    function confirmLines(key, lines) {
        return (
            lines.length === 0 ||
            showDialog({
                title: t(`${key}.title`),
                message: t(`${key}.message`, { lines: lines.join('\n') }),
                choices: [{ value: true, label: t(`${key}.confirm`) }],
            })
        );
    }

    async function askIncludedAccountIds(askedBalances, name) {
        const accountIds = [];
        for (const balance of askedBalances) {
            const isIncluded = await showDialog({
                title: t('series.questions.included.title'),
                message: t('series.questions.included.message', {
                    ...describeBalance(balance),
                    name,
                }),
                choices: [
                    {
                        value: true,
                        label: t('series.questions.included.yes'),
                        variant: 'secondary',
                    },
                    {
                        value: false,
                        label: t('series.questions.included.no'),
                        variant: 'secondary',
                    },
                ],
            });
            if (isIncluded === null) {
                return null;
            }
            if (isIncluded) {
                accountIds.push(balance.accountId);
            }
        }
        return accountIds;
    }

    return async function commitConfirmed(edit, input, { name, currency, undoMessage }) {
        const state = store.getState();
        const context = createPreviewContext(selectToday(state));
        const { questions } = edit(selectRecords(state), input, context);
        const droppedLines = questions.droppedOverrides.map((occurrence) =>
            t('series.questions.dropped.line', {
                date: formatters.formatDate(occurrence.baseDate),
                change: describeOverride(occurrence, currency, formatters),
            }),
        );
        const earlierLines = questions.laterBalances.map((balance) =>
            t('series.questions.earlier.line', describeBalance(balance)),
        );
        const includedAccountIds =
            (await confirmLines('series.questions.dropped', droppedLines)) &&
            (await confirmLines('series.questions.earlier', earlierLines)) &&
            (await askIncludedAccountIds(questions.askedBalances, name));
        if (!includedAccountIds) {
            return false;
        }
        await commit(edit, { ...input, includedAccountIds }, { undoMessage });
        return true;
    };
}
