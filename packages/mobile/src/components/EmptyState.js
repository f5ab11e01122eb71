import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';

/** An icon, one line and one action, where `action` holds the props of a button. */
function EmptyState({ icon, iconColor, title, description, action, children }) {
    return (
        <Card style={styles.card}>
            <IconTile icon={icon} color={iconColor} size={56} />
            <AppText variant="row" style={styles.title}>
                {title}
            </AppText>
            {description && (
                <AppText variant="detail" color="textSecondary" style={styles.description}>
                    {description}
                </AppText>
            )}
            {action && <Button style={styles.action} {...action} />}
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', paddingTop: SPACING.lg },
    title: { fontSize: 16, lineHeight: 22, textAlign: 'center' },
    description: { marginTop: -SPACING.xs, textAlign: 'center' },
    action: { alignSelf: 'stretch', marginTop: SPACING.xs },
});

export default EmptyState;
