import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Footer from '../../components/layout/Footer';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Logo from '../../components/Logo';
import SyncBanner from '../../components/SyncBanner';
import { SPACING } from '../../constants/theme';
import WelcomeIllustration from './WelcomeIllustration';

const FEATURES = [
    { key: 'timeline', icon: 'calendar-outline', color: 'blue' },
    { key: 'sandbox', icon: 'flask-outline', color: 'violet' },
    { key: 'privacy', icon: 'lock-closed-outline', color: 'teal' },
];

/** The first-run screen, shown while there is no account. */
function WelcomeScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingTop: top }]}>
            <ScreenScrollView gap={SPACING.md}>
                <View style={styles.brand}>
                    <Logo size={40} />
                    <AppText variant="title">{t('welcome.name')}</AppText>
                </View>
                {/* Another phone can delete the last account, which the review can restore. */}
                <SyncBanner />
                <AppText role="heading" variant="hero" style={styles.tagline}>
                    {t('welcome.tagline')}
                </AppText>
                <View style={styles.illustration}>
                    <WelcomeIllustration />
                </View>
                <ListGroup>
                    {FEATURES.map(({ key, icon, color }) => (
                        <ListRow
                            key={key}
                            icon={icon}
                            iconColor={color}
                            title={t(`welcome.${key}Title`)}
                            subtitle={t(`welcome.${key}Detail`)}
                        />
                    ))}
                </ListGroup>
            </ScreenScrollView>
            <Footer>
                <Button
                    label={t('welcome.createAccount')}
                    onPress={() => navigation.navigate('AccountEditor')}
                />
                <Button
                    variant="secondary"
                    label={t('welcome.returningUser')}
                    onPress={() => navigation.navigate('ReturningUser')}
                />
            </Footer>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    brand: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm + 2,
        paddingHorizontal: SPACING.xs,
        paddingTop: SPACING.xl,
    },
    tagline: { fontSize: 34, lineHeight: 40, paddingHorizontal: SPACING.xs },
    // The line runs from edge to edge.
    illustration: { marginHorizontal: -SPACING.md },
});

export default WelcomeScreen;
