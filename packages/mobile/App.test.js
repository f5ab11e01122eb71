import { screen } from '@testing-library/react-native';

import { renderApp } from './testing/renderApp';

test('a fresh install opens on the first-run screen', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Create your first account' })).toBeOnTheScreen();
});
