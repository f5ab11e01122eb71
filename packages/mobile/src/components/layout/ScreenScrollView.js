import { SPACING } from '../../constants/theme';
import KeyboardScrollView from './KeyboardScrollView';
import { useContentStyle } from './useContentStyle';
import { RevealContext, useScrollReveal } from './useScrollReveal';

/** The scrolling body of a screen, tab or sheet. */
function ScreenScrollView({ gap = SPACING.sm + SPACING.xs, children }) {
    const contentStyle = useContentStyle();
    const { revealView, scrollProps } = useScrollReveal();
    return (
        <KeyboardScrollView {...scrollProps} contentContainerStyle={[contentStyle, { gap }]}>
            <RevealContext value={revealView}>{children}</RevealContext>
        </KeyboardScrollView>
    );
}

export default ScreenScrollView;
