import { renderHook } from '@testing-library/react-native';

import { THEMES } from '../constants/theme';
import { createThemedStyles, ThemeContext, useColor } from './useTheme';

function renderInTheme(scheme, useValue) {
    const wrapper = ({ children }) => (
        <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>
    );
    return renderHook(useValue, { wrapper }).result.current;
}

test('themed styles are built once per theme', () => {
    const buildStyles = jest.fn(({ colors }) => ({ card: { backgroundColor: colors.surface } }));
    const useStyles = createThemedStyles(buildStyles);

    const backgrounds = ['dark', 'light', 'dark'].map(
        (scheme) => renderInTheme(scheme, useStyles).card.backgroundColor,
    );

    expect(backgrounds).toEqual(['#121212', '#FFFFFF', '#121212']);
    expect(buildStyles).toHaveBeenCalledTimes(2);
});

test('an unknown colour name throws', () => {
    expect(() => renderHook(() => useColor('#FF0000'))).toThrow('received "#FF0000"');
});
