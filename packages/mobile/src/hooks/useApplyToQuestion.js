import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useDialog } from '../components/overlays/DialogProvider';
import { describeApplyToChoice } from '../locales/describeApplyToChoice';
import { selectAccounts, selectFormatters } from '../store/selectors';
import { selectToday } from '../store/sessionSlice';

/**
 * Returns `askApplyTo(choices, linkFields, labels)`, which resolves to the `applyTo` of the ApplyToChoice
 * that the user picks, or to null on cancel. `linkFields` are the link fields that the edit changes.
 * `labels` replaces the labels of some choices, by `applyTo`.
 */
export function useApplyToQuestion() {
    const { t } = useTranslation();
    const store = useStore();
    const showDialog = useDialog();

    return async function askApplyTo(choices, linkFields, labels = {}) {
        if (choices.length === 0) {
            return 'future';
        }
        const state = store.getState();
        const context = { linkFields, accounts: selectAccounts(state), today: selectToday(state) };
        return showDialog({
            title: t('applyTo.title', { context: choices.length === 1 ? choices[0].applyTo : '' }),
            choices: choices.map((choice, index) => ({
                value: choice.applyTo,
                variant: index === 0 ? 'primary' : 'secondary',
                ...describeApplyToChoice(choice, context, selectFormatters(state)),
                ...(labels[choice.applyTo] && { label: labels[choice.applyTo] }),
            })),
        });
    };
}
