import { buildWidgetLink, parseWidgetLink } from './widgetLink';

test('a link names its scope in the query', () => {
    expect(buildWidgetLink('combined')).toBe('paytide://dashboard?widgetScope=combined');
});

test.each(['a&widgetScope=b', 'a b+c', '100%', '%41', '../x?y#z', 'konto-ü-💰'])(
    'the id %s survives a round trip',
    (scopeId) => {
        expect(parseWidgetLink(buildWidgetLink(scopeId))).toBe(scopeId);
    },
);

test('the percent encoding of the iOS widget is read', () => {
    expect(parseWidgetLink('paytide://dashboard?widgetScope=a%20b%2Bc?d')).toBe('a b+c?d');
});

test.each([null, '', 'paytide://dashboard', 'exp+paytide://expo-development-client/?url=%E0%A4%A'])(
    '%p names no scope',
    (url) => {
        expect(parseWidgetLink(url)).toBeNull();
    },
);
