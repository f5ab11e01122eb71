import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import TickLabel, { TICK_LABEL_HEIGHT } from './TickLabel';

/** The amounts beside a chart's grid lines, in a column as wide as the widest of them. */
function ValueAxis({ ticks, scale, currency }) {
    const { formatCompactMoney } = useFormatters();
    return (
        <View>
            {ticks.map((tick) => (
                <TickLabel
                    key={tick}
                    style={[styles.label, { top: scale.getY(tick) - TICK_LABEL_HEIGHT / 2 }]}
                >
                    {formatCompactMoney(tick, { currency })}
                </TickLabel>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // A label takes width but no height in the layout, so each `top` counts from the column's top.
    label: { marginBottom: -TICK_LABEL_HEIGHT },
});

export default ValueAxis;
