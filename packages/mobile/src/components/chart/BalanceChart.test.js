import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Provider } from 'react-redux';

import { createTestStore } from '../../../testing/testServices';
import BalanceChart from './BalanceChart';

async function renderChart(values, { settings, ...chartProps } = {}) {
    const { store } = await createTestStore({ settings });
    render(
        <Provider store={store}>
            <BalanceChart
                fromDate="2027-01-13"
                series={[{ label: 'Balance', values, color: 'balanceLine' }]}
                height={100}
                summary="Three days"
                {...chartProps}
            />
        </Provider>,
    );
}

function layOutChart() {
    fireEvent(screen.getByTestId('chart-plot'), 'layout', {
        nativeEvent: { layout: { width: 314 } },
    });
}

function touchChart(x) {
    layOutChart();
    const { handlers } = getByGestureTestId('chart-readout');
    act(() => handlers.onBegin({ x }));
    return { releaseTouch: () => act(() => handlers.onFinalize()) };
}

it('shows the day under the finger until it is lifted', async () => {
    await renderChart([10000, 25050, -4000]);
    const { releaseTouch } = touchChart(170);
    expect(screen.getByTestId('chart-readout')).toHaveTextContent('Thu, Jan 14Balance$250.50');
    releaseTouch();
    expect(screen.queryByTestId('chart-readout')).toBeNull();
});

it('shows the lowest value of the month under the finger in a long range', async () => {
    await renderChart(Array.from({ length: 366 }, (_, index) => (index === 30 ? -700 : 5000)));
    touchChart(32);
    expect(screen.getByTestId('chart-readout')).toHaveTextContent(
        'Lowest in Feb 2027Balance−$7.00',
    );
});

it('marks each payday in the range once', async () => {
    await renderChart([100, 200, 300], { paydays: ['2027-01-14', '2027-01-14', '2027-01-20'] });
    layOutChart();
    expect(screen.getByTestId('chart-payday')).toHaveProp('cx', 157);
});

it('marks the lowest point', async () => {
    await renderChart([300, 200, 100], { markerDate: '2027-01-15' });
    layOutChart();
    expect(screen.getByTestId('chart-marker')).toHaveProp('cx', 307);
});

it('extends the axis to an overdraft limit', async () => {
    await renderChart([50000, 20000, 10000], { minimum: -50000 });
    layOutChart();
    expect(screen.getByText('−$500')).toBeOnTheScreen();
    expect(screen.getByTestId('chart-minimum')).toHaveProp('y1', 79);
});

it('shows no amount while amounts are hidden', async () => {
    await renderChart([10000, 25050, -4000], { settings: { hideAmounts: true } });
    touchChart(170);
    expect(screen.queryAllByText(/\$/)).toEqual([]);
});

it('says that overflowed values are too large to show', async () => {
    await renderChart([0, 2 ** 53]);
    expect(screen.getByText('Too large to show')).toBeOnTheScreen();
});
