import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import FieldMessage from './FieldMessage';

/** A label above a control, and its hint or react-hook-form `error` below. */
function Field({ label, hint, error, children }) {
    return (
        <View style={styles.field}>
            <AppText aria-hidden variant="label" style={styles.text}>
                {label}
            </AppText>
            {children}
            <FieldMessage hint={hint} error={error} style={styles.text} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.xs + 2 },
    text: { paddingHorizontal: SPACING.xs },
});

export default Field;
