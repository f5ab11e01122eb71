import { act } from '@testing-library/react-native';
import { useState } from 'react';

import { listAnnouncements, waitForAnnouncements } from '../../testing/announcements';
import { buildAccount, buildRecords } from '../../testing/recordFactories';
import { renderRoutes } from '../../testing/renderRoutes';
import Banner from './Banner';
import ErrorBanner from './ErrorBanner';
import FieldMessage from './fields/FieldMessage';
import HeroAmount from './HeroAmount';
import ToastHost, { showToast } from './overlays/ToastHost';

/** Renders `element` on a screen, with a route called Editor to cover it. */
async function renderElement(element) {
    const handle = {};
    function Home() {
        const [content, setContent] = useState(element);
        handle.setContent = setContent;
        return content;
    }
    const navigation = await renderRoutes(
        { Home, Editor: () => null },
        { records: buildRecords({ accounts: [buildAccount()] }) },
    );
    return { ...navigation, replaceElement: (next) => act(() => handle.setContent(next)) };
}

test.each([
    [
        'a banner',
        <Banner key="" title="Sync failed" message="Try again." />,
        'Sync failed. Try again.',
    ],
    ['an error', <ErrorBanner key="" message="Couldn't save." />, "Couldn't save."],
    [
        "a field's error",
        <FieldMessage key="" error={{ message: 'amountRequired' }} />,
        'Enter an amount.',
    ],
])('%s is announced once', async (_name, element, expectedText) => {
    await renderElement(element);

    expect(await listAnnouncements()).toEqual([expectedText]);
});

test('a repeated toast is announced each time', async () => {
    await renderElement(<ToastHost />);

    act(() => showToast({ message: 'Rent saved' }));
    await waitForAnnouncements();
    act(() => showToast({ message: 'Rent saved' }));

    expect(await listAnnouncements()).toEqual(['Rent saved', 'Rent saved']);
});

test('a changed hero figure is announced with its label', async () => {
    const { replaceElement } = await renderElement(<HeroAmount label="Left" value={50000} />);

    replaceElement(<HeroAmount label="Left" value={44000} />);

    expect(await listAnnouncements()).toEqual(['Left, $440.00']);
});

test('a figure that changes behind an editor is announced once the editor closes', async () => {
    const { navigateTo, goBack, replaceElement } = await renderElement(
        <HeroAmount value={50000} />,
    );
    await navigateTo('Editor');
    replaceElement(<HeroAmount value={44000} />);
    expect(await listAnnouncements()).toEqual([]);

    await goBack();

    expect(await listAnnouncements()).toEqual(['$440.00']);
});
