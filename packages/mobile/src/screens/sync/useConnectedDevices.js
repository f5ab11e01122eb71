import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { listConnectedDevices } from '../../store/sync/connection';
import { selectLastSyncAt } from '../../store/sync/syncSlice';

/** Loads the group's devices, and again after each sync. `devices` is null until they arrive. */
export function useConnectedDevices() {
    const dispatch = useDispatch();
    const lastSyncAt = useSelector(selectLastSyncAt);
    const [attemptCount, setAttemptCount] = useState(0);
    const [result, setResult] = useState({ devices: null, hasFailed: false });

    useEffect(() => {
        let isCurrent = true;
        dispatch(listConnectedDevices()).then(
            (devices) => isCurrent && setResult({ devices, hasFailed: false }),
            () => isCurrent && setResult({ devices: null, hasFailed: true }),
        );
        return () => {
            isCurrent = false;
        };
    }, [attemptCount, dispatch, lastSyncAt]);

    function reloadDevices() {
        setResult({ devices: null, hasFailed: false });
        setAttemptCount(attemptCount + 1);
    }

    return { ...result, reloadDevices };
}
