import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { refreshStoredSnapshot } from '../store/widgetSnapshot';
import { registerAndroidWidget } from './android/registerAndroidWidget';

const REFRESH_TASK_NAME = 'refresh-widget-snapshot';

/** Half of a snapshot's lifetime, because the system can run the task hours after it is due. */
const REFRESH_INTERVAL_MINUTES = 12 * 60;

/**
 * Registers the work that the system starts without a mounted app. The entry module calls it in its
 * global scope, which is all that such a launch evaluates.
 */
export function registerWidgetTasks(services) {
    if (Platform.OS === 'android') {
        registerAndroidWidget(services);
    }
    defineTask(REFRESH_TASK_NAME, async () =>
        (await refreshStoredSnapshot(services))
            ? BackgroundTaskResult.Success
            : BackgroundTaskResult.Failed,
    );
    return registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES });
}
