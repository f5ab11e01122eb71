import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';

import { fillField, pressButton, pressControl } from '../../../testing/renderApp';
import { i18n } from '../../locales/i18n';
import DialogHost from '../overlays/DialogHost';
import IconNameField from './IconNameField';

function BillForm({ defaultValues }) {
    const { control } = useForm({ defaultValues });
    return <IconNameField control={control} type="bill" label="Name" />;
}

async function renderField(defaultValues) {
    jest.useFakeTimers();
    render(
        <I18nextProvider i18n={i18n}>
            <PaperProvider>
                <DialogHost>
                    <BillForm defaultValues={defaultValues} />
                </DialogHost>
            </PaperProvider>
        </I18nextProvider>,
    );
    await screen.findByLabelText('Name');
}

test('the tile follows the typed name', async () => {
    await renderField({ name: '', icon: null });

    await fillField('Name', 'Rent');

    expect(screen.getByRole('button', { name: 'Icon, Home, automatic' })).toBeOnTheScreen();
});

test('a picked icon stays when the name changes', async () => {
    await renderField({ name: 'Rent', icon: null });
    await pressButton(/^Icon, /);
    await pressControl('radio', 'Pets');

    await fillField('Name', 'Netflix');

    expect(screen.getByRole('button', { name: 'Icon, Pets' })).toBeOnTheScreen();
});

test('Automatic returns to the icon of the name', async () => {
    await renderField({ name: 'Netflix', icon: 'pets' });
    await pressButton(/^Icon, /);

    await pressControl('radio', /^Automatic/);

    expect(screen.getByRole('button', { name: 'Icon, TV, automatic' })).toBeOnTheScreen();
});
