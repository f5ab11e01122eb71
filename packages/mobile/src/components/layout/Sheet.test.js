import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { z } from 'zod';

import { fillField, pressButton } from '../../../testing/renderApp';
import { renderRoutes } from '../../../testing/renderRoutes';
import { useEditor } from '../../hooks/useEditor';
import TextField from '../fields/TextField';
import Sheet from './Sheet';

function NameSheet() {
    const { control } = useEditor({ schema: z.object({}), defaultValues: { name: '' } });
    return (
        <Sheet title="Rename">
            <TextField control={control} name="name" label="Name" />
        </Sheet>
    );
}

async function openSheet() {
    const { navigateTo } = await renderRoutes({ Home: () => null, NameSheet });
    await navigateTo('NameSheet');
}

async function dragSheet({ translationY, velocityY = 0, endState = State.END }) {
    await act(async () => {
        fireGestureHandler(getByGestureTestId('sheet-drag'), [
            { state: State.BEGAN },
            { state: State.ACTIVE },
            { state: State.ACTIVE, translationY },
            { state: endState, translationY, velocityY },
        ]);
    });
    await act(() => jest.advanceTimersByTimeAsync(1000));
}

const getSheetTransform = () => getAnimatedStyle(screen.getByLabelText('Rename')).transform;

test.each([
    ['long', { translationY: 120 }],
    ['fast', { translationY: 30, velocityY: 1200 }],
])('a %s drag closes the sheet', async (_name, drag) => {
    await openSheet();

    await dragSheet(drag);

    expect(screen.queryByLabelText('Rename')).toBeNull();
});

test.each([
    ['short', { translationY: 40 }],
    ['cancelled', { translationY: 120, endState: State.CANCELLED }],
])('the sheet returns after a %s drag', async (_name, drag) => {
    await openSheet();

    await dragSheet(drag);

    expect(getSheetTransform()).toEqual([{ translateY: 0 }]);
});

test('a drag asks before it discards an edit, and the sheet returns with the edit', async () => {
    await openSheet();
    await fillField('Name', 'Holiday');

    await dragSheet({ translationY: 120 });
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Holiday');
    expect(getSheetTransform()).toEqual([{ translateY: 0 }]);
});
