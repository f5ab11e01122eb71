import { screen } from '@testing-library/react-native';

import { buildIncomeSource, buildIrregularPay } from '../../../../testing/recordFactories';
import {
    commitEdit,
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
} from '../../../../testing/renderApp';
import { updateSeries } from '../../../records';
import { chooseRepeat, openList, queryButton } from './testing/editorSteps';

const PAYMENT = buildIrregularPay({ date: '2027-01-20', amount: 140000 });

async function openInvoices() {
    const source = buildIncomeSource({ name: 'Invoices', frequency: 'irregular' });
    const services = await openList('Income', [
        { incomeSources: [source], irregularPays: [PAYMENT] },
    ]);
    await pressButton(/^Invoices/);
    return services;
}

async function listStoredPayments(services) {
    const payments = await listStoredRecords(services, 'irregularPays');
    return payments.map(({ date, amount }) => `${date} ${amount}`).sort();
}

async function openPayment() {
    await pressButton('Payments, $1,400.00 on Jan 20');
    await pressButton(/^Wed, Jan 20/);
}

test('a payment that arrives while the editor is open is listed, and stays beside a new one', async () => {
    const services = await openInvoices();
    const addedPayments = [{ date: '2027-02-10', amount: 50000 }];
    await commitEdit(updateSeries, { id: 'pay', addedPayments });
    await pressButton('Payments, $1,400.00 on Jan 20, and 1 more');
    await pressButton('Add a payment');
    await fillField('Amount', '700');
    await pickDate('Date', '2027-01-28');
    await pressButton('Done');
    await pressButton('Done');

    await pressButton('Save income');

    expect(await listStoredPayments(services)).toEqual([
        '2027-01-20 140000',
        '2027-01-28 70000',
        '2027-02-10 50000',
    ]);
});

test('a new amount for a payment keeps the date that it got meanwhile', async () => {
    const services = await openInvoices();
    await openPayment();
    await fillField('Amount', '1450');
    const changedPayments = [{ id: PAYMENT.id, date: '2027-01-25' }];
    await commitEdit(updateSeries, { id: 'pay', changedPayments });
    await pressButton('Done');
    await pressButton('Done');

    await pressButton('Save income');

    expect(await listStoredPayments(services)).toEqual(['2027-01-25 145000']);
});

test('Remove deletes a payment on Save', async () => {
    const services = await openInvoices();
    await openPayment();
    await pressButton('Remove');
    expect(await listStoredPayments(services)).toEqual(['2027-01-20 140000']);

    await pressButton('Save income');

    expect(await listStoredPayments(services)).toEqual([]);
});

test('a payment is still listed after the income gets a schedule', async () => {
    await openInvoices();
    await chooseRepeat('Monthly');
    await fillField('Amount', '2000');
    await pickDate('Next date', '2027-02-01');
    await pressButton('Save income');

    await pressButton(/^Invoices/);

    expect(queryButton('Payments, $1,400.00 on Jan 20')).toBeOnTheScreen();
    expect(
        screen.getByText('A payment of $1,400.00 comes first, on Wed, Jan 20.'),
    ).toBeOnTheScreen();
});
