import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';

/** An uppercase heading above its children. `action` holds the props of a link button beside it. */
function Section({ title, action, children }) {
    return (
        <View>
            <View style={[styles.header, !action && styles.plainHeader]}>
                <AppText role="heading" variant="label" style={styles.title}>
                    {title}
                </AppText>
                {action && <Button variant="link" {...action} />}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    plainHeader: { paddingVertical: SPACING.sm },
    title: { flex: 1 },
});

export default Section;
