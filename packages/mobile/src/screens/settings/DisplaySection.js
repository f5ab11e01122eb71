import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { APPEARANCES } from '../../services/settings';
import { selectWeekStart } from '../../store/selectors';
import { selectSettings } from '../../store/settingsSlice';
import WidgetAccountRow from './WidgetAccountRow';

const WEEK_STARTS = [
    { value: 1, key: 'monday' },
    { value: 0, key: 'sunday' },
];

/** The theme, the first day of the week, hidden amounts and the widget's account. */
function DisplaySection() {
    const { t } = useTranslation();
    const weekStart = useSelector(selectWeekStart);
    const { appearance, hideAmounts } = useSelector(selectSettings);
    const updateSettings = useSettingsUpdate();
    return (
        <Section title={t('settings.display')}>
            <ListGroup>
                <ListRow
                    style={styles.segmentRow}
                    icon="contrast-outline"
                    title={t('settings.appearance')}
                    trailing={
                        <SegmentedControl
                            isCompact
                            label={t('settings.appearance')}
                            options={APPEARANCES.map((value) => ({
                                value,
                                label: t(`settings.appearances.${value}`),
                            }))}
                            value={appearance}
                            onChange={(value) => updateSettings({ appearance: value })}
                        />
                    }
                />
                <ListRow
                    style={styles.segmentRow}
                    icon="calendar-outline"
                    title={t('settings.weekStart')}
                    trailing={
                        <SegmentedControl
                            isCompact
                            label={t('settings.weekStart')}
                            options={WEEK_STARTS.map(({ value, key }) => ({
                                value,
                                label: t(`settings.${key}Short`),
                                accessibilityLabel: t(`settings.${key}`),
                            }))}
                            value={weekStart}
                            onChange={(value) => updateSettings({ weekStart: value })}
                        />
                    }
                />
                <SwitchRow
                    icon="eye-off-outline"
                    title={t('settings.hideAmounts')}
                    value={hideAmounts}
                    onChange={(value) => updateSettings({ hideAmounts: value })}
                />
                <WidgetAccountRow />
            </ListGroup>
        </Section>
    );
}

const styles = StyleSheet.create({
    // A compact control's touch target already pads it, so the row is as high as the others.
    segmentRow: { paddingVertical: 6 },
});

export default DisplaySection;
