/** The design tokens. app.json repeats the background and accent colours. */

/** Returns `color`, a six-digit hex value, at `opacity` from 0 to 1. */
export function applyOpacity(color, opacity) {
    const alpha = Math.round(opacity * 255).toString(16);
    return `${color}${alpha.padStart(2, '0')}`;
}

const ACCENT = '#C9A227';
const BACKGROUND = '#000000';
const TEXT = '#FFFFFF';

export const COLORS = {
    background: BACKGROUND,
    surface: '#0B0A07',
    sheet: '#14120C',
    backdrop: applyOpacity(BACKGROUND, 0.7),

    accent: ACCENT,
    accentText: '#E5C048',
    accentTint: applyOpacity(ACCENT, 0.2),
    onAccent: BACKGROUND,

    cardBorder: applyOpacity(ACCENT, 0.2),
    inputBorder: applyOpacity(ACCENT, 0.55),
    divider: applyOpacity(TEXT, 0.08),
    well: applyOpacity(TEXT, 0.06),
    track: applyOpacity(TEXT, 0.18),

    text: TEXT,
    textSecondary: '#A8A291',

    income: '#5CC562',
    savings: '#4ECDC4',
    transfer: '#7DB8FF',
    scenario: '#A78BFA',
    negative: '#FF6B6B',
};

/** Opacity of a colour when it is the background of a tile, badge or banner. */
export const TINT_OPACITY = 0.14;

export const ACCOUNT_COLORS = {
    gold: ACCENT,
    teal: COLORS.savings,
    violet: COLORS.scenario,
    blue: COLORS.transfer,
    orange: '#F5A25D',
    pink: '#F08CC0',
};

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const RADII = { input: 12, list: 16, card: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Text follows the system font size up to this factor. */
export const MAX_FONT_SCALE = 1.5;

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
    heading: createTextStyle('bold', 22, 28),
    title: createTextStyle('bold', 18, 24),
    strong: createTextStyle('bold', 15, 20),
    row: createTextStyle('medium', 15, 20),
    body: createTextStyle('regular', 15, 22),
    caption: { ...createTextStyle('regular', 12.5, 17), color: COLORS.textSecondary },
    captionStrong: createTextStyle('medium', 12.5, 17),
    label: {
        ...createTextStyle('medium', 11.5, 16),
        color: COLORS.accent,
        letterSpacing: 1,
        textTransform: 'uppercase',
    },
    small: { ...createTextStyle('medium', 10.5, 14), color: COLORS.textSecondary },
};
