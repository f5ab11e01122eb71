import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';

import { pressButton } from '../../../testing/renderApp';
import { renderRoutes } from '../../../testing/renderRoutes';
import Button from '../Button';
import AmountField from './AmountField';
import HeroAmountField from './HeroAmountField';

describe.each([
    ['AmountField', AmountField],
    ['HeroAmountField', HeroAmountField],
])('%s', (_name, FieldComponent) => {
    const saveValues = jest.fn();

    function renderField({ amount, hideAmounts = true, ...fieldProps }) {
        function Form() {
            const { control, handleSubmit, setValue } = useForm({ defaultValues: { amount } });
            return (
                <>
                    <FieldComponent
                        control={control}
                        name="amount"
                        label="Amount"
                        currency="USD"
                        {...fieldProps}
                    />
                    <Button label="Suggest" onPress={() => setValue('amount', '987')} />
                    <Button label="Save" onPress={handleSubmit((values) => saveValues(values))} />
                </>
            );
        }
        return renderRoutes({ Form }, { settings: { hideAmounts } });
    }

    function expectMasked(amountPattern) {
        expect(screen.getByRole('button', { name: 'Amount, hidden' })).toBeOnTheScreen();
        expect(screen.queryByText(amountPattern, { includeHiddenElements: true })).toBeNull();
        expect(screen.queryByDisplayValue(amountPattern)).toBeNull();
    }

    test('Hide amounts masks a stored amount', async () => {
        await renderField({ amount: '987' });

        expectMasked(/987/);
    });

    test('a field that asks for the focus stays masked', async () => {
        await renderField({ amount: '987', autoFocus: true });

        expectMasked(/987/);
    });

    test('an amount that the form fills in later is masked', async () => {
        await renderField({ amount: '' });

        await pressButton('Suggest');

        expectMasked(/987/);
    });

    test('a tap shows the amount and focuses its input', async () => {
        await renderField({ amount: '987' });
        TextInput.prototype.focus.mockClear();

        await pressButton('Amount, hidden');

        expect(screen.getByLabelText('Amount')).toHaveDisplayValue('987');
        expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
    });

    test('a typed amount is not masked', async () => {
        await renderField({ amount: '' });

        await userEvent.type(screen.getByLabelText('Amount'), '45');

        expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45');
    });

    test('a masked amount is saved as it was', async () => {
        await renderField({ amount: '987' });

        await pressButton('Save');

        expect(saveValues).toHaveBeenLastCalledWith({ amount: '987' });
    });

    test('without Hide amounts a stored amount shows', async () => {
        await renderField({ amount: '987', hideAmounts: false });

        expect(screen.getByLabelText('Amount')).toHaveDisplayValue('987');
    });
});
