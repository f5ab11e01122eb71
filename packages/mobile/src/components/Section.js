import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';

/** An uppercase heading above its children. `action` holds the props of a link button beside it. */
function Section({ title, action, style, children }) {
    return (
        <View style={style}>
            <View style={styles.header}>
                <AppText role="heading" variant="label" style={[styles.lowered, styles.title]}>
                    {title}
                </AppText>
                {action && <Button variant="link" style={styles.lowered} {...action} />}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    // The link's touch target extends into the gap above, so its text stays near the children.
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: MIN_TOUCH_SIZE,
        marginTop: -SPACING.sm,
        paddingHorizontal: SPACING.xs,
    },
    lowered: { paddingTop: SPACING.sm + 2 },
    title: { flex: 1 },
});

export default Section;
