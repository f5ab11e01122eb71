import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';

/** An icon, one line and one action, where `action` holds the props of a button. */
function EmptyState({ icon, title, description, action, children }) {
    return (
        <Card style={styles.card}>
            <Icon name={icon} size={36} />
            <AppText variant="row" style={styles.title}>
                {title}
            </AppText>
            {description && (
                <AppText color={COLORS.textSecondary} style={styles.description}>
                    {description}
                </AppText>
            )}
            {action && <Button style={styles.action} {...action} />}
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: 'center',
        paddingTop: SPACING.lg,
        borderStyle: 'dashed',
        borderColor: COLORS.inputBorder,
    },
    title: { fontSize: 16, lineHeight: 22, textAlign: 'center' },
    description: { fontSize: 14, lineHeight: 20, textAlign: 'center' },
    action: { alignSelf: 'stretch', marginTop: SPACING.xs },
});

export default EmptyState;
