import Slider from '@react-native-community/slider';
import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { formatPercent } from '../../components/fields/percentText';
import { MAX_GROWTH_RATE_PCT } from '../../constants/limits';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { selectLocale } from '../../store/sessionSlice';

const RATE_STEP_PCT = 0.5;

/**
 * Tries one growth rate in place of `goalRates`, the goals' own. `onChange` receives the rate, or
 * null after a reset, in a transition, so that the projection does not delay the control.
 */
function GrowthControl({ goalRates, onChange }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const locale = useSelector(selectLocale);
    const [trialRatePct, setTrialRatePct] = useState(null);
    const [resetCount, setResetCount] = useState(0);
    const isTrial = trialRatePct !== null;
    const lowestGoalRate = goalRates.length > 0 ? Math.min(...goalRates) : 0;
    // A new `value` moves the thumb, so the goals' rates are not followed during a trial.
    const [sliderValue, setSliderValue] = useState(lowestGoalRate);
    if (!isTrial && sliderValue !== lowestGoalRate) {
        setSliderValue(lowestGoalRate);
    }

    function changeRate(ratePct) {
        setTrialRatePct(ratePct);
        startTransition(() => onChange(ratePct));
    }

    function resetRate() {
        changeRate(null);
        setResetCount(resetCount + 1);
    }

    const rates = isTrial ? [trialRatePct] : [lowestGoalRate, Math.max(0, ...goalRates)];
    const rateTexts = [...new Set(rates)].map((ratePct) => formatPercent(ratePct, locale));
    const rateText = `${rateTexts.join('–')}%`;
    const restingHint = goalRates.length > 0 ? 'savings.growthPerGoal' : 'savings.growthUnset';

    return (
        <View style={styles.control}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <AppText variant="row">{t('savings.growth')}</AppText>
                    <AppText variant="caption">
                        {t(isTrial ? 'savings.growthTrial' : restingHint)}
                    </AppText>
                </View>
                {isTrial && (
                    <Button variant="link" label={t('savings.reset')} onPress={resetRate} />
                )}
                <AppText variant="strong" style={styles.rate}>
                    {rateText}
                </AppText>
            </View>
            {/* An unchanged `value` does not move the thumb, so a reset mounts a new slider. */}
            <Slider
                key={resetCount}
                aria-label={t('savings.growth')}
                aria-valuenow={Math.round(rates[0])}
                aria-valuemin={0}
                aria-valuemax={MAX_GROWTH_RATE_PCT}
                aria-valuetext={rateText}
                // The native slider does not translate the aria-* props.
                accessibilityLabel={t('savings.growth')}
                accessibilityValue={{ text: rateText }}
                value={sliderValue}
                maximumValue={MAX_GROWTH_RATE_PCT}
                step={RATE_STEP_PCT}
                tapToSeek
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.track}
                thumbTintColor={colors.text}
                style={styles.slider}
                onValueChange={changeRate}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    control: { marginTop: SPACING.sm },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: MIN_TOUCH_SIZE,
    },
    titles: { flex: 1 },
    rate: { minWidth: MIN_TOUCH_SIZE, textAlign: 'right', fontVariant: ['tabular-nums'] },
    slider: { height: MIN_TOUCH_SIZE },
});

export default GrowthControl;
