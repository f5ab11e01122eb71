import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import AppText from '@paytide/mobile/src/components/AppText';
import { SPACING } from '@paytide/mobile/src/constants/theme';
import { ThemeContext, useAppearanceTheme } from '@paytide/mobile/src/hooks/useTheme';
import { useFonts } from 'expo-font';
import { ScrollView, StyleSheet } from 'react-native';

import { queryParameters } from '../queryParameters';
import WidgetInstance from './WidgetInstance';

const WALLPAPER_COLORS = { dark: '#2B303A', light: '#E0E6EE' };
const FONTS = { SpaceGrotesk_400Regular, SpaceGrotesk_500Medium, SpaceGrotesk_700Bold };

/** `?cell=110` sets the side of the small widget, which varies by launcher. */
const SMALL_SIZE = Number(queryParameters.get('cell') ?? 166);

const INSTANCES = [
    { widgetId: 1, width: 2 * SMALL_SIZE + 2 * SPACING.md, height: SMALL_SIZE },
    { widgetId: 2, width: SMALL_SIZE, height: SMALL_SIZE },
];

/** A home screen with two widgets. It reads the snapshot that the app writes in another tab. */
function WidgetsPage() {
    const [areFontsLoaded] = useFonts(FONTS);
    const theme = useAppearanceTheme('system');
    return (
        areFontsLoaded && (
            <ThemeContext value={theme}>
                <ScrollView
                    role="main"
                    style={{ backgroundColor: WALLPAPER_COLORS[theme.scheme] }}
                    contentContainerStyle={styles.content}
                >
                    <AppText role="heading" variant="title">
                        Home screen
                    </AppText>
                    {INSTANCES.map((widgetInfo) => (
                        <WidgetInstance key={widgetInfo.widgetId} widgetInfo={widgetInfo} />
                    ))}
                </ScrollView>
            </ThemeContext>
        )
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.md, paddingHorizontal: 13, paddingVertical: SPACING.lg },
});

export default WidgetsPage;
