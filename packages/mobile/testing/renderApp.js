import {
    act,
    fireEvent,
    render,
    screen,
    userEvent,
    waitForElementToBeRemoved,
} from '@testing-library/react-native';

import App from '../App';
import { createTestServices } from './testServices';

/**
 * Renders the whole app on the real store and real SQL, and waits for start-up. It takes the
 * options of createTestServices, or `services` from an earlier render to act as a restart.
 */
export async function renderApp({ services, ...options } = {}) {
    const appServices = services ?? (await createTestServices(options));
    // Screen transitions run on timers, which the testing library advances while it waits.
    jest.useFakeTimers();
    render(<App services={appServices} />);
    await waitForElementToBeRemoved(() => screen.queryByLabelText('Loading'));
    return { services: appServices };
}

/** Presses the control with this `role` and `name`, once it is on screen. */
export async function pressControl(role, name) {
    await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
    return pressControl('button', name);
}

/** Replaces the text of the input called `label`. */
export async function fillField(label, text) {
    await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Picks a 'YYYY-MM-DD' date, within a month of the current value, in the field called `label`. */
export async function pickDate(label, date) {
    const [year, month, day] = date.split('-').map(Number);
    await pressButton(new RegExp(`^${label}, `));
    // The calendar renders its months once it knows its size.
    const dialog = await screen.findByLabelText(label);
    for (const view of dialog.findAll(
        (node) => typeof node.type === 'string' && node.props.onLayout,
    )) {
        fireEvent(view, 'layout', {
            nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 426 } },
        });
    }
    await userEvent.press(
        await screen.findByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`),
    );
}

/** Returns the records of `table` as the database holds them, once queued writes have finished. */
export async function listStoredRecords(services, table) {
    const rows = await act(() =>
        services.database.runTransaction((queries) => queries.listRecordRows()),
    );
    return rows.filter((row) => row.table === table).map(({ record }) => record);
}
