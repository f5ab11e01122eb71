import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Button from '../Button';
import IconTile from '../IconTile';
import Footer from './Footer';
import FrameTitle from './FrameTitle';

/** Replaces the whole app when it cannot continue. `action` holds the props of its button. */
function FailureView({ title, description, action }) {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingTop: top }]}>
            <ScrollView contentContainerStyle={styles.content}>
                <IconTile icon="alert-circle-outline" color="warning" size={72} />
                <FrameTitle variant="heading" style={[styles.text, styles.title]}>
                    {title}
                </FrameTitle>
                <AppText color="textSecondary" style={styles.text}>
                    {description}
                </AppText>
            </ScrollView>
            <Footer>
                <Button {...action} />
            </Footer>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        padding: SPACING.xl,
    },
    title: { marginTop: SPACING.md },
    text: { textAlign: 'center' },
}));

export default FailureView;
