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
 * States which growth the projection uses, and on request tries one rate in place of the goals' own,
 * starting at `highestGoalRatePct`. `onChange` receives that rate, or null after a reset, in a
 * transition, so that the projection does not delay the slider.
 */
function GrowthControl({ highestGoalRatePct, onChange }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const locale = useSelector(selectLocale);
    // The slider's `value` is its initial position: a new one would move the thumb during a drag.
    const [trial, setTrial] = useState(null);
    const rateText = trial && `${formatPercent(trial.ratePct, locale)}%`;
    const restingKey = highestGoalRatePct > 0 ? 'savings.growthPerGoal' : 'savings.noGrowth';

    function changeTrial(nextTrial) {
        setTrial(nextTrial);
        startTransition(() => onChange(nextTrial?.ratePct ?? null));
    }

    function toggleTrial() {
        const ratePct = Math.round(highestGoalRatePct / RATE_STEP_PCT) * RATE_STEP_PCT;
        changeTrial(trial ? null : { initialRatePct: ratePct, ratePct });
    }

    return (
        <View>
            <View style={styles.header}>
                <AppText variant="caption" color={trial && 'text'} style={styles.status}>
                    {trial ? t('savings.growthTrial', { rate: rateText }) : t(restingKey)}
                </AppText>
                <Button
                    variant="link"
                    label={t(trial ? 'savings.reset' : 'savings.tryRate')}
                    onPress={toggleTrial}
                />
            </View>
            {trial && (
                <Slider
                    aria-label={t('savings.growth')}
                    aria-valuenow={Math.round(trial.ratePct)}
                    aria-valuemin={0}
                    aria-valuemax={MAX_GROWTH_RATE_PCT}
                    aria-valuetext={rateText}
                    // The native slider does not translate the aria-* props.
                    accessibilityLabel={t('savings.growth')}
                    accessibilityValue={{ text: rateText }}
                    value={trial.initialRatePct}
                    maximumValue={MAX_GROWTH_RATE_PCT}
                    step={RATE_STEP_PCT}
                    tapToSeek
                    minimumTrackTintColor={colors.accent}
                    maximumTrackTintColor={colors.track}
                    thumbTintColor={colors.accent}
                    style={styles.slider}
                    onValueChange={(ratePct) => changeTrial({ ...trial, ratePct })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    status: { flex: 1, fontVariant: ['tabular-nums'] },
    slider: { height: MIN_TOUCH_SIZE, marginTop: -SPACING.xs },
});

export default GrowthControl;
