import {
    act,
    render,
    screen,
    userEvent,
    waitForElementToBeRemoved,
    within,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';

import App from '../App';
import { commitLocalChanges } from '../src/store/commits';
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

/** Picks a 'YYYY-MM-DD' date from 2020 to 2039 in the calendar that opened last. */
export async function pickOpenDate(date) {
    const picker = within((await screen.findAllByTestId('date-picker')).at(-1));
    const isInView = picker.queryByTestId(`date-picker/${date}`) !== null;
    for (const key of isInView ? [date] : ['title', date.slice(0, 4), date.slice(0, 7), date]) {
        await userEvent.press(picker.getByTestId(`date-picker/${key}`));
    }
}

/** As pickOpenDate, in the date field called `label`, whether or not it is open. */
export async function pickDate(label, date) {
    const name = new RegExp(`^${label}, `);
    await screen.findByRole('button', { name });
    if (!screen.queryByRole('button', { name, expanded: true })) {
        await pressButton(name);
    }
    await pickOpenDate(date);
}

/** Commits an edit to the rendered app's store without a screen, as a change from sync arrives. */
export async function commitEdit(edit, input) {
    const { store } = screen.UNSAFE_getByType(Provider).props;
    await act(() => store.dispatch(commitLocalChanges(edit, input)));
}

/** Returns the records of `table` as the database holds them, once queued writes have finished. */
export async function listStoredRecords(services, table) {
    const rows = await act(() =>
        services.database.runTransaction((queries) => queries.listRecordRows()),
    );
    return rows.filter((row) => row.table === table).map(({ record }) => record);
}
