import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../testing/renderComponent';
import LowBalanceBanner from './LowBalanceBanner';

const buildLowBalance = (belowMinimumDate) => ({
    minimumBalance: 20000,
    belowMinimumDate,
    belowZeroDate: null,
    lowest: { balance: 100, date: belowMinimumDate },
});

test.each([
    ['2027-02-01', 'Below your $200 minimum from Mon, Feb 1, as in your real plan'],
    [
        '2027-01-20',
        'Below your $200 minimum from Wed, Jan 20 Below your $200 minimum from Mon, Feb 1 in your real plan',
    ],
    [
        null,
        'Not below your $200 minimum in this scenario Below your $200 minimum from Mon, Feb 1 in your real plan',
    ],
])('a scenario that is low from %s is compared with the real plan', async (date, expectedText) => {
    const comparison = {
        fromDate: '2027-01-13',
        real: { lowBalance: buildLowBalance('2027-02-01') },
        scenario: { lowBalance: date && buildLowBalance(date) },
    };

    await renderComponent(<LowBalanceBanner comparison={comparison} />);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
