import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDialog } from '../components/overlays/DialogProvider';
import { useAsyncAction } from './useAsyncAction';

/**
 * The behaviour that every editor route shares: validation, one save at a time, a failure that
 * keeps the form open, and a question before unsaved edits are discarded. `schema` is a zod schema,
 * or a function that builds one from the current values.
 */
export function useEditor({ schema, defaultValues, describeError }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showDialog = useDialog();
    const { runAction, isBusy, errorMessage } = useAsyncAction(describeError);
    const isClosedRef = useRef(false);
    const form = useForm({
        defaultValues,
        resolver: (values, ...resolverArguments) =>
            zodResolver(typeof schema === 'function' ? schema(values) : schema)(
                values,
                ...resolverArguments,
            ),
    });

    function confirmDiscard() {
        return showDialog({
            title: t('editor.discardTitle'),
            message: t('editor.discardMessage'),
            choices: [{ value: true, label: t('editor.discard'), variant: 'danger' }],
            cancelLabel: t('editor.keepEditing'),
        });
    }

    usePreventRemove(form.formState.isDirty, async ({ data }) => {
        if (isClosedRef.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    /** A closed editor stays on screen during its transition, and ignores taps. */
    function runEditorAction(action) {
        return isClosedRef.current ? undefined : runAction(action);
    }

    return {
        form,
        control: form.control,
        isBusy,
        errorMessage,
        runAction: runEditorAction,

        /** Validates the form, then runs `onValid` with the parsed values. */
        submitForm: (onValid) => runEditorAction(form.handleSubmit(onValid)),

        /** Leaves without the question, through `navigate` or by going back. */
        closeEditor(navigate = navigation.goBack) {
            isClosedRef.current = true;
            Keyboard.dismiss();
            navigate();
        },
    };
}
