import { StyleSheet, View } from 'react-native';

import Amount from '../../components/Amount';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';

/** One line of a sum. With `onPress` it is a button, and `actionLabel` follows its `label`. */
function SumRow({ label, actionLabel, isTotal = false, onPress, ...amountProps }) {
    const Container = onPress ? Touchable : View;
    return (
        <Container accessible style={styles.row} onPress={onPress}>
            <AppText variant={isTotal ? 'strong' : 'detail'} style={styles.label}>
                {label}
                {actionLabel && (
                    <>
                        {' · '}
                        <AppText variant="link">{actionLabel}</AppText>
                    </>
                )}
            </AppText>
            <Amount variant={isTotal ? 'strong' : 'row'} {...amountProps} />
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'flex-end',
        columnGap: SPACING.sm,
        minHeight: MIN_TOUCH_SIZE + 2,
        paddingVertical: SPACING.sm,
    },
    label: { flexGrow: 1, flexBasis: 120, maxWidth: '100%' },
});

export default SumRow;
