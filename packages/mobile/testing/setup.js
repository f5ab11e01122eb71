import 'react-native-gesture-handler/jestSetup';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// React Navigation's stack imports this deprecated module, which would warn in every screen test.
const { warn } = console;
console.warn = (message, ...details) => {
    if (!String(message).startsWith('InteractionManager has been deprecated')) {
        warn(message, ...details);
    }
};

// React reports missing keys and invalid props through console.error, so such a report fails the test.
beforeEach(() => {
    jest.spyOn(console, 'error');
});

afterEach(() => {
    const reports = console.error.mock.calls;
    console.error.mockRestore();
    expect(reports).toEqual([]);
});

// With Node's Buffer present, this library takes Expo's UTF-8 TextDecoder for Node's complete one.
// A phone has no Buffer, so the library is loaded without it.
jest.mock('@exodus/bytes/encoding.js', () => {
    const bufferProperty = Object.getOwnPropertyDescriptor(globalThis, 'Buffer');
    delete globalThis.Buffer;
    const encodingModule = jest.requireActual('@exodus/bytes/encoding.js');
    Object.defineProperty(globalThis, 'Buffer', bufferProperty);
    return encodingModule;
});
