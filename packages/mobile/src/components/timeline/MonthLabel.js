import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Divider from '../Divider';

/** Names the month of `date` between two rows, whose own dates have no month. */
function MonthLabel({ date }) {
    const { formatDate } = useFormatters();
    return (
        <View style={styles.line}>
            <AppText variant="label">{formatDate(date, 'longMonthYear')}</AppText>
            <Divider style={styles.rule} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingVertical: SPACING.xs + 2,
    },
    rule: { flex: 1 },
});

export default MonthLabel;
