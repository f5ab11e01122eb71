import { TYPOGRAPHY } from '../../constants/theme';
import AppText from '../AppText';

export const TICK_LABEL_HEIGHT = TYPOGRAPHY.small.lineHeight;

/** A label of a chart's axis. It keeps its size, as the plot around it cannot grow. */
function TickLabel(textProps) {
    return <AppText variant="small" maxFontSizeMultiplier={1} numberOfLines={1} {...textProps} />;
}

export default TickLabel;
