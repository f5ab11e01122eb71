import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldMessage from './FieldMessage';

/**
 * A row of a ListGroup that shows a `label` and its `value`, and opens a picker or a sheet. Its
 * `hint` or react-hook-form `error` goes under it. `isExpanded` is for a picker that opens in place.
 */
function FormRow({ label, value, hint, error, isExpanded, ...touchableProps }) {
    return (
        <View>
            <Touchable
                aria-label={value ? `${label}, ${value}` : label}
                aria-expanded={isExpanded}
                style={styles.row}
                {...touchableProps}
            >
                <View style={styles.content}>
                    <AppText variant="row" style={styles.label}>
                        {label}
                    </AppText>
                    <AppText
                        variant="detail"
                        color={error ? 'negative' : 'textSecondary'}
                        style={styles.value}
                    >
                        {value}
                    </AppText>
                </View>
                <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={16} />
            </Touchable>
            <FieldMessage hint={hint} error={error} style={styles.message} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: 50,
        paddingVertical: SPACING.sm + 2,
    },
    // A value that does not fit beside the label wraps under it.
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
    },
    label: { maxWidth: '100%' },
    value: { maxWidth: '100%' },
    message: { marginTop: -SPACING.xs - 2, paddingBottom: SPACING.sm + 2, pointerEvents: 'none' },
});

export default FormRow;
