import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import '../../locales/i18n';
import AppDialog from './AppDialog';
import DialogHost from './DialogHost';
import DialogProvider, { useDialog } from './DialogProvider';

function Providers({ children }) {
    return (
        <PaperProvider>
            <DialogHost>
                <DialogProvider>
                    <Text>Screen</Text>
                    {children}
                </DialogProvider>
            </DialogHost>
        </PaperProvider>
    );
}

test('an open dialog hides the screen from screen readers', () => {
    render(<AppDialog title="First" />, { wrapper: Providers });

    expect(screen.queryByText('Screen')).toBeNull();
});

test('closing the dialog exposes the screen again', () => {
    render(<AppDialog title="First" />, { wrapper: Providers });

    screen.rerender(<></>);

    expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('a dialog that opens from another one hides it from screen readers', () => {
    render(
        <AppDialog title="First">
            <AppDialog title="Second" />
        </AppDialog>,
        { wrapper: Providers },
    );

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('a question that another one replaces resolves to null', async () => {
    const { result } = renderHook(useDialog, { wrapper: Providers });
    let firstAnswer;
    act(() => {
        firstAnswer = result.current({ title: 'First' });
    });

    act(() => {
        result.current({ title: 'Second' });
    });

    expect(await firstAnswer).toBeNull();
});
