import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { describeRepeat } from '../../locales/describeSchedule';
import ScreenScrollView from '../layout/ScreenScrollView';
import ListGroup from '../ListGroup';
import OptionRow from '../overlays/OptionRow';
import OverlaySheet from '../overlays/OverlaySheet';
import { findPreset, PRESETS, PRESETS_WITH_SHEET } from './repeatPresets';

/** The short list of frequencies. `onSelect` receives a member of PRESETS. */
function RepeatSheet({ value, allowsIrregular, onSelect, onDismiss }) {
    const { t } = useTranslation();
    const selectedPreset = findPreset(value);
    const presets = PRESETS.filter((preset) => allowsIrregular || preset !== 'irregular');
    const subtitles = {
        irregular: t('schedule.irregularHint'),
        custom: selectedPreset === 'custom' ? describeRepeat(value) : t('schedule.customHint'),
    };
    return (
        <OverlaySheet title={t('schedule.repeats')} onDismiss={onDismiss}>
            <ScreenScrollView>
                <ListGroup role="radiogroup" aria-label={t('schedule.repeats')}>
                    {presets.map((preset) => (
                        <OptionRow
                            key={preset}
                            title={t(`schedule.presets.${preset}`)}
                            subtitle={subtitles[preset]}
                            isSelected={preset === selectedPreset}
                            hasChevron={PRESETS_WITH_SHEET.includes(preset)}
                            style={styles.row}
                            onPress={() => onSelect(preset)}
                        />
                    ))}
                </ListGroup>
            </ScreenScrollView>
        </OverlaySheet>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TOUCH_SIZE + SPACING.xs },
});

export default RepeatSheet;
