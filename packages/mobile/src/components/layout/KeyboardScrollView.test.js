import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { renderRoutes } from '../../../testing/renderRoutes';
import Screen from './Screen';
import ScreenList from './ScreenList';
import ScreenScrollView from './ScreenScrollView';
import Sheet from './Sheet';

/** Renders `body` in `Frame`, above a footer that is 72 points high. */
async function renderFrame(Frame, body = <ScreenScrollView />) {
    KeyboardEvents.addListener.mockClear();
    const Editor = () => (
        <Frame title="Edit" footer={<Text>Save</Text>}>
            {body}
        </Frame>
    );
    await renderRoutes({ Editor });
    fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 72 } } });
}

function emitKeyboardEvent(name) {
    const [, listener] = KeyboardEvents.addListener.mock.calls.find(([type]) => type === name);
    act(() => listener());
}

/** The library's mock of KeyboardAwareScrollView is a ScrollView. */
const getScrollProps = () => screen.UNSAFE_getByType(ScrollView).props;

test.each([
    ['scroll view', <ScreenScrollView key="" />],
    ['list', <ScreenList key="" data={[]} />],
])("a screen's %s keeps the caret above the footer", async (_name, body) => {
    await renderFrame(Screen, body);

    expect(getScrollProps().bottomOffset).toBe(120);
});

test('a sheet does not scroll while the keyboard lifts it', async () => {
    await renderFrame(Sheet);

    expect(getScrollProps().enabled).toBe(false);
});

test('a sheet keeps the caret above the footer once the keyboard is open', async () => {
    await renderFrame(Sheet);

    emitKeyboardEvent('keyboardDidShow');

    expect(getScrollProps()).toMatchObject({ enabled: true, bottomOffset: 120 });
});
