import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Provider } from 'react-redux';

import { createTestStore } from '../../../testing/testServices';
import BalanceChart from './BalanceChart';

async function renderChart(values, settings) {
    const { store } = await createTestStore({ settings });
    render(
        <Provider store={store}>
            <BalanceChart
                fromDate="2027-01-13"
                series={[{ label: 'Balance', values, color: 'balanceLine' }]}
                height={100}
                summary="Three days"
            />
        </Provider>,
    );
}

function touchChart(x) {
    const layout = { width: 300 };
    fireEvent(screen.getByRole('img', { name: 'Three days' }), 'layout', {
        nativeEvent: { layout },
    });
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

it('shows no amount while amounts are hidden', async () => {
    await renderChart([10000, 25050, -4000], { hideAmounts: true });
    touchChart(170);
    expect(screen.queryAllByText(/\$/)).toEqual([]);
});

it('says that overflowed values are too large to show', async () => {
    await renderChart([0, 2 ** 53]);
    expect(screen.getByText('Too large to show')).toBeOnTheScreen();
});
