import { suggestIconKey } from '../../../utils/iconSuggestion';
import { listBillPresets } from './billPresets';

const TODAY = '2027-01-13';

const buildBill = (name, fields) => ({ type: 'bill', name, series: { icon: null, ...fields } });
const listLabels = (items) => listBillPresets(items, TODAY).map(({ label }) => label);

test('the name of each preset suggests the icon of its chip', () => {
    const presets = listBillPresets([], TODAY);

    expect(presets.map(({ label }) => suggestIconKey(label, 'bill'))).toEqual(
        presets.map(({ iconKey }) => iconKey),
    );
});

test('Rent starts on the 1st of the next month', () => {
    expect(listBillPresets([], TODAY)[0].params).toEqual({ name: 'Rent', date: '2027-02-01' });
});

test('a bill that has been added is no longer offered, also under another name', () => {
    const items = [
        buildBill('Mortgage'),
        buildBill('Phone'),
        buildBill('Pocket', { isEverydaySpending: true }),
    ];

    expect(listLabels(items)).toEqual(['Electric', 'Internet', 'Car', 'Insurance']);
});
