import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAsyncAction } from './useAsyncAction';
import { useDiscardQuestion } from './useDiscardQuestion';
import { useGoBack } from './useGoBack';

/**
 * The behaviour that every editor route shares: validation, one save at a time, a failure that
 * keeps the form open, and a question before unsaved edits are discarded. `schema` is a zod schema,
 * or a function that builds one from the current values.
 */
export function useEditor({ schema, defaultValues, describeError }) {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const askToDiscard = useDiscardQuestion();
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

    async function confirmDiscard() {
        // After a prevented back swipe the stack refocuses the input, which is behind the dialog.
        navigation.setOptions({ keyboardHandlingEnabled: false });
        const isConfirmed = await askToDiscard();
        navigation.setOptions({ keyboardHandlingEnabled: true });
        return isConfirmed;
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
        closeEditor(navigate = goBack) {
            isClosedRef.current = true;
            Keyboard.dismiss();
            navigate();
        },
    };
}
