import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Footer from '../../components/layout/Footer';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ListRow from '../../components/ListRow';
import Logo from '../../components/Logo';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const FEATURES = [
    { key: 'timeline', icon: 'calendar-outline' },
    { key: 'sandbox', icon: 'flask-outline' },
    { key: 'privacy', icon: 'lock-closed-outline' },
];

/** The first-run screen, shown while there is no account. */
function WelcomeScreen() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingTop: top }]}>
            <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Defs>
                    <RadialGradient id="welcomeGlow" cx="50%" cy="20%" r="55%">
                        <Stop offset="0" stopColor={colors.accent} stopOpacity={0.16} />
                        <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width="100%" height="100%" fill="url(#welcomeGlow)" />
            </Svg>
            <ScreenScrollView>
                <View style={styles.brand}>
                    <Logo size={92} />
                    <AppText role="heading" variant="hero" style={styles.name}>
                        {t('welcome.name')}
                    </AppText>
                    <AppText color="accentText" style={styles.tagline}>
                        {t('welcome.tagline')}
                    </AppText>
                </View>
                <View style={styles.features}>
                    {FEATURES.map(({ key, icon }) => (
                        <ListRow
                            key={key}
                            icon={icon}
                            title={t(`welcome.${key}Title`)}
                            subtitle={t(`welcome.${key}Detail`)}
                        />
                    ))}
                </View>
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
    brand: { alignItems: 'center', paddingTop: '18%', paddingBottom: SPACING.lg },
    name: { marginTop: SPACING.md },
    tagline: { fontSize: 16, textAlign: 'center' },
    features: { paddingHorizontal: SPACING.md },
});

export default WelcomeScreen;
