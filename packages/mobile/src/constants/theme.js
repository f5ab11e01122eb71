/** The design tokens. app.json repeats the background and accent colours. */

function parseChannels(color) {
    return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function formatChannel(value) {
    return Math.round(value).toString(16).padStart(2, '0');
}

/** Returns `color`, a six-digit hex value, at `opacity` from 0 to 1. */
export function applyOpacity(color, opacity) {
    return `${color}${formatChannel(opacity * 255)}`;
}

/** Returns the opaque result of drawing `color` at `opacity` over `baseColor`. */
export function blendColors(color, opacity, baseColor) {
    const baseChannels = parseChannels(baseColor);
    const channels = parseChannels(color).map(
        (value, index) => value * opacity + baseChannels[index] * (1 - opacity),
    );
    return `#${channels.map(formatChannel).join('')}`;
}

const DARK_PALETTE = {
    background: '#000000',
    surface: '#121212',
    inset: '#1A1A1B',
    raised: '#1F1F21',
    divider: applyOpacity('#FFFFFF', 0.1),
    track: '#3A3A3D',
    thumb: '#FFFFFF',
    inputBorder: '#75757C',
    backdrop: applyOpacity('#000000', 0.7),
    shadow: applyOpacity('#000000', 0.6),

    text: '#FFFFFF',
    textSecondary: '#A3A3AB',

    accent: '#C9A227',
    onAccent: '#000000',
    accentText: '#E5C048',
    accentTint: '#423818',
    selectedSegment: '#423818',
    balanceLine: '#C9A227',

    income: '#4CD071',
    savings: '#4ECDC4',
    transfer: '#7DB8FF',
    scenario: '#A78BFA',
    warning: '#FFA94D',
    negative: '#FF6B6B',
    pink: '#F08CC0',
};

const LIGHT_PALETTE = {
    background: '#F1EEE4',
    surface: '#FFFFFF',
    inset: '#F1EEE4',
    raised: '#E7E3D6',
    divider: applyOpacity('#17150F', 0.11),
    track: '#C4BFAE',
    thumb: '#FFFFFF',
    inputBorder: '#8A8578',
    backdrop: applyOpacity('#17150F', 0.45),
    shadow: applyOpacity('#17150F', 0.18),

    text: '#17150F',
    textSecondary: '#5F5B51',

    accent: '#C9A227',
    onAccent: '#000000',
    accentText: '#7A5F06',
    accentTint: '#F3E9C6',
    selectedSegment: '#FFFFFF',
    balanceLine: '#A07C0C',

    income: '#11703D',
    savings: '#0A6F6B',
    transfer: '#0B5FD0',
    scenario: '#6D3FD6',
    warning: '#8F5400',
    negative: '#B93128',
    pink: '#B0246F',
};

/** The opacity of a colour when it is the background of a tile or badge. */
export const TINT_OPACITY = 0.14;

function createTheme({ scheme, palette, bannerOpacity }) {
    const colors = {
        ...palette,
        // Item icons and accounts name a hue, because their colour carries no meaning.
        blue: palette.transfer,
        gold: palette.accentText,
        green: palette.income,
        grey: palette.textSecondary,
        orange: palette.warning,
        red: palette.negative,
        teal: palette.savings,
        violet: palette.scenario,
    };
    const tints = Object.fromEntries(
        Object.entries(colors).map(([name, color]) => [
            name,
            blendColors(color, TINT_OPACITY, palette.surface),
        ]),
    );
    return { scheme, isDark: scheme === 'dark', colors, tints, bannerOpacity };
}

/**
 * The themes by colour scheme. `tints` has an opaque background for each of `colors`, on which that
 * colour is legible. Components read the active theme through hooks/useTheme.
 */
export const THEMES = {
    dark: createTheme({ scheme: 'dark', palette: DARK_PALETTE, bannerOpacity: 0.14 }),
    light: createTheme({ scheme: 'light', palette: LIGHT_PALETTE, bannerOpacity: 0.09 }),
};

/** The value that an account stores for each hue. Text and marks use the theme's shade instead. */
export const ACCOUNT_COLORS = {
    gold: '#C9A227',
    teal: '#4ECDC4',
    violet: '#A78BFA',
    blue: '#7DB8FF',
    orange: '#F5A25D',
    pink: '#F08CC0',
};

/** Returns the name of the hue nearest to `storedColor`, which can be any six-digit hex value. */
export function getAccountColorName(storedColor) {
    const channels = parseChannels(storedColor);
    const getDistance = (name) =>
        Math.hypot(
            ...parseChannels(ACCOUNT_COLORS[name]).map((value, index) => value - channels[index]),
        );
    return Object.keys(ACCOUNT_COLORS).reduce((nearestName, name) =>
        getDistance(name) < getDistance(nearestName) ? name : nearestName,
    );
}

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const RADII = { input: 14, list: 16, group: 20, card: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The duration of a control's motion. */
export const MOTION_DURATION_MS = 180;

/** Text follows the system font size up to this factor. */
export const MAX_FONT_SCALE = 1.5;

/** The size of a hero amount's decimals, relative to its whole part. */
export const FRACTION_SCALE = 0.56;

/** Android selects a weight by family name, so each weight is a family. */
export const FONT_FAMILIES = {
    regular: 'SpaceGrotesk_400Regular',
    medium: 'SpaceGrotesk_500Medium',
    bold: 'SpaceGrotesk_700Bold',
};

function createTextStyle(weight, fontSize, lineHeight) {
    return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight };
}

export const TYPOGRAPHY = {
    hero: { ...createTextStyle('bold', 40, 48), letterSpacing: -1 },
    heading: createTextStyle('bold', 24, 30),
    title: createTextStyle('bold', 18, 24),
    strong: createTextStyle('bold', 15, 20),
    row: createTextStyle('medium', 15, 20),
    body: createTextStyle('regular', 15, 22),
    detail: createTextStyle('regular', 13.5, 19),
    detailStrong: createTextStyle('bold', 13.5, 19),
    link: createTextStyle('medium', 13.5, 19),
    caption: createTextStyle('regular', 12.5, 17),
    captionStrong: createTextStyle('medium', 12.5, 17),
    label: { ...createTextStyle('medium', 11.5, 16), letterSpacing: 1, textTransform: 'uppercase' },
    small: createTextStyle('medium', 10.5, 14),
};
