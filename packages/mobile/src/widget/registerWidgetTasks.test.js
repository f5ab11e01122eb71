import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';

import { createTestServices } from '../../testing/testServices';
import { buildWidgetRecords } from '../../testing/widgetRecords';
import { registerWidgetTasks } from './registerWidgetTasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn(),
}));

jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

async function registerTasks(options) {
    const services = await createTestServices({ records: buildWidgetRecords(), ...options });
    registerWidgetTasks(services);
    const [taskName, runTask] = defineTask.mock.lastCall;
    return { services, taskName, runTask };
}

test('the background task is scheduled twice per snapshot lifetime', async () => {
    const { taskName } = await registerTasks();

    expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 720 });
});

test('the background task publishes the stored data as of its run', async () => {
    const { services, runTask } = await registerTasks();
    services.clock.setLocalTime('2027-01-15T03:00');

    expect(await runTask()).toBe(BackgroundTaskResult.Success);
    expect(services.widgetBridge.snapshots[0].accounts[0].balanceToday).toBe(124000);
});

test('the background task reads neither the sync key nor the network', async () => {
    const accessedProperties = [];
    const recorder = new Proxy({}, { get: (_target, name) => accessedProperties.push(name) });
    const { runTask } = await registerTasks({
        settings: { syncEnabled: true },
        secureStore: recorder,
        syncClient: recorder,
    });
    jest.useFakeTimers();

    await runTask();
    await jest.advanceTimersByTimeAsync(60_000);
    jest.useRealTimers();

    expect(accessedProperties).toEqual([]);
});

test('only Android registers the configuration screen', async () => {
    await registerTasks();

    expect(AppRegistry.getAppKeys().includes('RNWidgetConfigurationScreen')).toBe(
        Platform.OS === 'android',
    );
});
