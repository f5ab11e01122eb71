import { listMarkerKinds } from './markerKinds';

test('each kind has one marker, and a balance update has none', () => {
    const kinds = ['bill', 'transferIn', 'bill', 'balanceUpdate', 'transferOut', 'income'];

    expect(listMarkerKinds(kinds.map((kind) => ({ kind })))).toEqual([
        'income',
        'bill',
        'transfer',
    ]);
});

test('late income has no marker', () => {
    expect(listMarkerKinds([{ kind: 'income', timing: 'awaited' }])).toEqual([]);
});
