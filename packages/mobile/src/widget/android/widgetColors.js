import { THEMES } from '../../constants/theme';

export const WIDGET_COLORS = THEMES.dark.colors;
