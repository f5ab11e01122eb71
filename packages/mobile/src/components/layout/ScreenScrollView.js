import { SPACING } from '../../constants/theme';
import KeyboardScrollView from './KeyboardScrollView';
import { useContentStyle } from './useContentStyle';

/** The scrolling body of a screen, tab or sheet. */
function ScreenScrollView({ gap = SPACING.sm + SPACING.xs, children }) {
    const contentStyle = useContentStyle();
    return (
        <KeyboardScrollView contentContainerStyle={[contentStyle, { gap }]}>
            {children}
        </KeyboardScrollView>
    );
}

export default ScreenScrollView;
