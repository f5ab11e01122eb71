import { configureStore } from '@reduxjs/toolkit';

import { createStoreMirror } from './createStoreMirror';

const INCREMENT = { type: 'increment' };

function createCounterMirror() {
    const reducer = (count = 0, { type }) => (type === INCREMENT.type ? count + 1 : count);
    const mirror = createStoreMirror(configureStore({ reducer }));
    const notifiedStates = [];
    mirror.subscribe(() => notifiedStates.push(mirror.getState()));
    return { mirror, notifiedStates };
}

test('a connected mirror notifies its subscribers of each state', () => {
    const { mirror, notifiedStates } = createCounterMirror();

    mirror.connect();
    mirror.dispatch(INCREMENT);

    expect(notifiedStates).toEqual([0, 1]);
});

test('a disconnected mirror keeps its last state', () => {
    const { mirror } = createCounterMirror();
    const disconnect = mirror.connect();

    disconnect();
    mirror.dispatch(INCREMENT);

    expect(mirror.getState()).toBe(0);
});

test('connecting delivers the missed changes in one notification', () => {
    const { mirror, notifiedStates } = createCounterMirror();
    mirror.dispatch(INCREMENT);
    mirror.dispatch(INCREMENT);

    mirror.connect();

    expect(notifiedStates).toEqual([2]);
});
