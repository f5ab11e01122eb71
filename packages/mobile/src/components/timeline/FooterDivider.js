import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Divider from '../Divider';

/** The rule above the figures that end a week, month or cycle card. */
function FooterDivider() {
    return <Divider style={styles.divider} />;
}

const styles = StyleSheet.create({
    divider: { marginTop: SPACING.sm, marginBottom: SPACING.sm + SPACING.xs },
});

export default FooterDivider;
