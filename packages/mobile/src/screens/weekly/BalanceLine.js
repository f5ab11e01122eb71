import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Amount from '../../components/Amount';
import AppText from '../../components/AppText';

/** A label with a balance at the end of its line, which screen readers read as one item. */
function BalanceLine({ label, ...amountProps }) {
    return (
        <View accessible style={styles.line}>
            <AppText variant="caption">{label}</AppText>
            <Amount
                isBalance
                variant="caption"
                color="textSecondary"
                style={styles.amount}
                {...amountProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
    amount: { marginLeft: 'auto' },
});

export default BalanceLine;
