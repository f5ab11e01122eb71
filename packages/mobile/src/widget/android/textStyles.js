import { FONT_FAMILIES } from '../../constants/theme';

/** Upper bounds of the mean character width, as a fraction of the font size. */
const WIDTH_RATIOS = { figures: 0.62, text: 0.56 };

export const TEXT_STYLES = {
    label: { fontFamily: FONT_FAMILIES.medium, fontSize: 11.5, letterSpacing: 1 },
    balance: { fontFamily: FONT_FAMILIES.bold, fontSize: 30 },
    figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 20 },
    value: { fontFamily: FONT_FAMILIES.bold, fontSize: 15 },
    caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12.5 },
};

/** Returns the style `variant` at a font size that fits `characterCount` characters in `width`. */
export function fitTextStyle(variant, characterCount, width) {
    const style = TEXT_STYLES[variant];
    const ratio = variant === 'caption' ? WIDTH_RATIOS.text : WIDTH_RATIOS.figures;
    return { ...style, fontSize: Math.min(style.fontSize, width / (characterCount * ratio)) };
}
