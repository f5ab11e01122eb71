import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import * as forecast from './src/forecast/forecastSummary';
import { buildAccount, buildExpenseTables, buildRecords } from './testing/recordFactories';
import { pressButton, renderApp } from './testing/renderApp';
import { createTestServices } from './testing/testServices';

/** 500.00, and a bill of 100.00 tomorrow. */
const RECORDS = buildRecords(
    { accounts: [buildAccount({ startBalance: 50000 })] },
    buildExpenseTables({ amount: 10000, anchorDate: '2027-01-14' }),
);

async function createServicesWithUnreadableBill() {
    const services = await createTestServices({ records: RECORDS });
    await services.connection.execAsync(`UPDATE records SET data = '{"id":' WHERE id = 'rent'`);
    return services;
}

test('a fresh install opens on the first-run screen', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Create your first account' })).toBeOnTheScreen();
});

test('a database that failed to open is intact after Try again', async () => {
    const services = await createTestServices({ records: RECORDS });
    jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('locked'));
    await renderApp({ services });
    expect(screen.getByText("Paytide couldn't open your data")).toBeOnTheScreen();

    await pressButton('Try again');

    expect(await screen.findByTestId('today-balance')).toHaveTextContent('$500.00');
});

test('an unreadable row is reported above the remaining figures', async () => {
    await renderApp({ services: await createServicesWithUnreadableBill() });

    expect(screen.getByText(/^1 saved item couldn't be read/)).toBeOnTheScreen();
    expect(screen.getByTestId('week-closing-balance')).toHaveTextContent('$500.00');
});

test('an unreadable row stays in the database', async () => {
    const { services } = await renderApp({ services: await createServicesWithUnreadableBill() });

    expect(
        await services.connection.getAllAsync(`SELECT data FROM records WHERE id = 'rent'`),
    ).toEqual([{ data: '{"id":' }]);
});

test('a render error offers Try again, which shows the saved data', async () => {
    console.error.mockImplementation(() => {});
    const buildForecastSummary = jest
        .spyOn(forecast, 'buildForecastSummary')
        .mockImplementation(() => {
            throw new Error('Simulated render error');
        });
    await renderApp({ records: RECORDS });
    expect(screen.getByText("This screen couldn't be shown")).toBeOnTheScreen();
    buildForecastSummary.mockRestore();
    console.error.mockClear();

    await pressButton('Try again');

    expect(await screen.findByTestId('today-balance')).toHaveTextContent('$500.00');
});

test("today's balance rolls over at midnight while the app is open", async () => {
    const { services } = await renderApp({ records: RECORDS });

    services.clock.setLocalTime('2027-01-14T00:00');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.getByTestId('today-balance')).toHaveTextContent('$400.00');
});

test('an earlier date, as after a change of time zone, applies on foreground', async () => {
    AppState.addEventListener.mockClear();
    const { services } = await renderApp({ records: RECORDS, today: '2027-01-14' });

    services.clock.setLocalTime('2027-01-13T22:00');
    await act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(screen.getByTestId('today-balance')).toHaveTextContent('$500.00');
});
