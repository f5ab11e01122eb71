import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import ListGroup from '../ListGroup';
import SegmentedControl from '../SegmentedControl';
import Stepper from '../Stepper';
import { getIntervalCount, MAX_COUNT_BY_UNIT, setRepeatInterval } from './scheduleEdits';

/** "Every 3" and its `unit`, a key of MAX_COUNT_BY_UNIT. */
function IntervalFields({ value, unit, error, onChange, onUnitChange }) {
    const { t } = useTranslation();
    const count = getIntervalCount(value, unit);

    function selectUnit(nextUnit) {
        if (nextUnit !== unit) {
            onUnitChange(nextUnit);
            onChange(setRepeatInterval(value, nextUnit, count));
        }
    }

    return (
        <ListGroup>
            <View style={styles.content}>
                <Stepper
                    label={t('schedule.every')}
                    value={count}
                    max={MAX_COUNT_BY_UNIT[unit]}
                    error={error && unit === 'year' ? { message: 'yearIntervalOutOfRange' } : error}
                    onChange={(nextCount) => onChange(setRepeatInterval(value, unit, nextCount))}
                />
                <SegmentedControl
                    label={t('schedule.unit')}
                    options={Object.keys(MAX_COUNT_BY_UNIT).map((option) => ({
                        value: option,
                        label: t(`schedule.units.${option}`, { count }),
                    }))}
                    value={unit}
                    onChange={selectUnit}
                />
            </View>
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: SPACING.md - 2 },
});

export default IntervalFields;
