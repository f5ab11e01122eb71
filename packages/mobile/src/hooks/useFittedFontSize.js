import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../constants/theme';

/** Advance width of a bold tabular digit, as a fraction of the font size. */
export const DIGIT_WIDTH_RATIO = 0.6;

/** Returns the largest font size at which `characterCount` digits fit the window less `inset`. */
export function useFittedFontSize({ characterCount, maxFontSize, inset }) {
    const { width, fontScale } = useWindowDimensions();
    const widthPerPoint = characterCount * DIGIT_WIDTH_RATIO * Math.min(fontScale, MAX_FONT_SCALE);
    return Math.min(maxFontSize, Math.floor((width - inset) / widthPerPoint));
}
