import AppText from '../AppText';

/** A label of a chart's axis. It keeps its size, as the plot around it cannot grow. */
function TickLabel(textProps) {
    return <AppText variant="small" maxFontSizeMultiplier={1} numberOfLines={1} {...textProps} />;
}

export default TickLabel;
