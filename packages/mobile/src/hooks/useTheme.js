import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { THEMES } from '../constants/theme';

export const ThemeContext = createContext(THEMES.dark);

/** Returns the member of THEMES that the Appearance setting `appearance` selects. */
export function useAppearanceTheme(appearance) {
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return THEMES[appearance === 'system' ? systemScheme : appearance];
}

/** Returns the active member of THEMES. */
export function useTheme() {
    return useContext(ThemeContext);
}

/** Returns the active theme's value of the colour `name`, and throws for an unknown name. */
export function useColor(name) {
    const color = useTheme().colors[name];
    if (!color) {
        throw new Error(`Expected the name of a theme colour, but received "${name}"`);
    }
    return color;
}

/** Returns a hook for the StyleSheet of `buildStyles(theme)`, which is created once per theme. */
export function createThemedStyles(buildStyles) {
    const stylesByScheme = {};
    function getStyles(theme) {
        stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme));
        return stylesByScheme[theme.scheme];
    }
    return function useStyles() {
        return getStyles(useTheme());
    };
}
