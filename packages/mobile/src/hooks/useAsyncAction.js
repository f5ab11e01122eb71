import { useRef, useState } from 'react';

import { describeSaveError } from '../locales/describeSaveError';

/**
 * Runs one asynchronous action at a time, so that a double tap cannot repeat it. A rejection becomes
 * `errorMessage` through `describeError`.
 */
export function useAsyncAction(describeError = describeSaveError) {
    const isRunningRef = useRef(false);
    const [isBusy, setIsBusy] = useState(false);
    const [errorMessage, setErrorMessage] = useState(null);

    async function runAction(action) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsBusy(true);
        setErrorMessage(null);
        try {
            await action();
        } catch (error) {
            setErrorMessage(describeError(error));
        } finally {
            isRunningRef.current = false;
            setIsBusy(false);
        }
    }

    return { runAction, isBusy, errorMessage };
}
