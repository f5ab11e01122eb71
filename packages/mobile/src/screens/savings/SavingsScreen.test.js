import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
    buildSavingsGoal,
} from '../../../testing/recordFactories';
import { fillField, pressButton, pressControl, renderApp } from '../../../testing/renderApp';

function buildAllocationTables(fields) {
    return buildExpenseTables({
        id: 'saving',
        name: 'Saving',
        type: 'allocation',
        amount: 10000,
        anchorDate: '2027-02-01',
        ...fields,
    });
}

function buildGoalTables(fields) {
    return { savingsGoals: [buildSavingsGoal(fields)] };
}

async function openSavings(...parts) {
    await renderApp({ records: buildRecords({ accounts: [buildAccount()] }, ...parts) });
    await pressControl('tab', 'Savings');
}

function expectSavings(text) {
    return waitFor(() => expect(screen.getByTestId('projected-savings')).toHaveTextContent(text));
}

it('tries a growth rate and resets it', async () => {
    await openSavings(buildGoalTables({ startAmount: 1000000, target: 5000000 }));
    await pressControl('radio', '10 years');
    fireEvent(screen.getByLabelText('Yearly growth'), 'valueChange', 6);
    await expectSavings(/^\$18,19[34]\.\d\d$/);
    await pressButton('Reset');
    await expectSavings('$10,000.00');
});

it('states the monthly amount for a target date and offers an allocation', async () => {
    await openSavings(buildGoalTables({ targetDate: '2028-01-13' }));
    expect(screen.getByText('Not within 10 years')).toBeOnTheScreen();
    expect(screen.getByText('$100.00 a month reaches it by Jan 13, 2028')).toBeOnTheScreen();
    await pressButton('Add an allocation to Emergency fund');
    expect(
        await screen.findByRole('button', { name: 'Savings goal, Emergency fund' }),
    ).toBeOnTheScreen();
});

it('says that a goal is reached', async () => {
    await openSavings(buildGoalTables({ startAmount: 130000 }));
    expect(screen.getByRole('button', { name: 'Emergency fund' })).toHaveTextContent(
        /100%Reached$/,
    );
});

it('shows what is left after a bill paid from the goal', async () => {
    await openSavings(
        buildGoalTables({ startAmount: 100000 }),
        buildExpenseTables({ name: 'Tax', frequency: 'once', amount: 40000, goalId: 'goal' }),
    );
    expect(screen.getByText('$600.00 of $1,200.00')).toBeOnTheScreen();
    expect(screen.getByText('Pays for Tax')).toBeOnTheScreen();
});

it('links an allocation from the goal editor', async () => {
    await openSavings(buildAllocationTables());
    await pressButton('New goal');
    await fillField('Target amount', '1200');
    await fillField('Name', 'Bike');
    await pressControl('switch', 'Saving');
    await pressButton('Save goal');
    expect(await screen.findByText('Projected to reach on Jan 1, 2028')).toBeOnTheScreen();
});

it('keeps the allocations of a deleted goal, and links them again on Undo', async () => {
    await openSavings(
        buildGoalTables({ startAmount: 50000 }),
        buildAllocationTables({ goalId: 'goal' }),
    );
    await pressButton(/^Emergency fund/);
    await pressButton('Delete goal');
    await pressButton('Delete');
    await expectSavings('$6,000.00');
    await pressButton('Undo');
    expect(await screen.findByText('Projected to reach on Aug 1, 2027')).toBeOnTheScreen();
});

it("does not move the slider to a goal's edited rate during a trial", async () => {
    await openSavings(buildGoalTables({ growthRatePct: 2 }));
    fireEvent(screen.getByLabelText('Yearly growth'), 'valueChange', 6);
    await pressButton(/^Emergency fund/);
    await fillField('Yearly growth', '4');
    await pressButton('Save goal');
    await screen.findByRole('button', { name: 'Reset' });
    // The thumb stays at the trial rate for as long as `value` does not change.
    expect(screen.getByLabelText('Yearly growth')).toHaveProp('value', 2);
    await pressButton('Reset');
    expect(screen.getByLabelText('Yearly growth')).toHaveProp('value', 4);
});
