import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, Text, TextInput } from 'react-native';

import ScreenScrollView from './ScreenScrollView';

const { scrollTo } = ScrollView.prototype;

function emitKeyboardEvent(name) {
    act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 300 } }));
}

function focusInputAt(y) {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
        measureLayout: (_ancestor, onSuccess) => onSuccess(0, y, 300, 48),
    });
    fireEvent(screen.getByText('Form'), 'focus');
}

function resizeViewport(height) {
    fireEvent(screen.getByText('Form'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
    emitKeyboardEvent('keyboardDidHide');
    scrollTo.mockClear();
    render(
        <ScreenScrollView>
            <Text>Form</Text>
        </ScreenScrollView>,
    );
    resizeViewport(600);
});

test('the focused input is revealed when the resize precedes the keyboard, as on iOS', () => {
    focusInputAt(400);

    resizeViewport(300);
    emitKeyboardEvent('keyboardDidShow');

    expect(scrollTo.mock.calls).toEqual([[{ y: 188 }]]);
});

test('the focused input is revealed when the resize follows the keyboard, as on Android', () => {
    focusInputAt(400);

    emitKeyboardEvent('keyboardDidShow');
    resizeViewport(300);

    expect(scrollTo.mock.calls).toEqual([[{ y: 188 }]]);
});

test('an input that takes the focus while the keyboard is open is revealed', () => {
    focusInputAt(0);
    resizeViewport(300);
    emitKeyboardEvent('keyboardDidShow');

    focusInputAt(250);

    expect(scrollTo.mock.calls).toEqual([[{ y: 38 }]]);
});
