import { FlexWidget } from 'react-native-android-widget';

import { RADII, SPACING } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import { buildWidgetLink } from '../widgetLink';
import MediumFigures from './MediumFigures';
import SmallFigures from './SmallFigures';
import WidgetMessage from './WidgetMessage';

const MIN_MEDIUM_WIDTH = 250;
const COMPACT_SIZE_LIMIT = 144;

function describeState({ kind, name, day }, isMedium) {
    if (kind !== 'figures') {
        return i18n.t(`widget.${kind}`);
    }
    const summary = i18n.t('widget.summary', {
        name,
        balance: day.balanceWhole + day.balanceFraction,
        weekNet: day.weekNetText,
        payday: day.paydayCaption,
    });
    if (!isMedium || day.freeToSpendText === undefined) {
        return summary;
    }
    const key = day.includesOverdraft ? 'widget.overdraftSummary' : 'widget.freeToSpendSummary';
    return i18n.t(key, { summary, amount: day.freeToSpendText });
}

/**
 * The Android widget for a result of getWidgetState, in a theme's `colors` and at a size in dp. The
 * library calls widget components as plain functions, so they cannot use hooks or fragments, or
 * return null.
 */
function BalanceWidget({ state, colors, width, height }) {
    const isMedium = width >= MIN_MEDIUM_WIDTH;
    const Figures = isMedium ? MediumFigures : SmallFigures;
    const isShort = height < COMPACT_SIZE_LIMIT;
    const inset = width < COMPACT_SIZE_LIMIT ? SPACING.sm + SPACING.xs : SPACING.md;
    return (
        <FlexWidget
            accessibilityLabel={describeState(state, isMedium)}
            clickAction="OPEN_URI"
            clickActionData={{ uri: buildWidgetLink(state.scopeId) }}
            style={{
                width: 'match_parent',
                height: 'match_parent',
                paddingHorizontal: inset,
                paddingVertical: isShort ? SPACING.sm : SPACING.md,
                borderRadius: isShort ? RADII.list : RADII.card,
                backgroundColor: colors.surface,
            }}
        >
            {state.kind === 'figures' ? (
                <Figures
                    name={state.name}
                    day={state.day}
                    colors={colors}
                    width={width - 2 * inset}
                    isShort={isShort}
                />
            ) : (
                <WidgetMessage kind={state.kind} colors={colors} />
            )}
        </FlexWidget>
    );
}

export default BalanceWidget;
