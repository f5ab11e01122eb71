import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Chip from '../../../components/Chip';
import SegmentedControl from '../../../components/SegmentedControl';
import WrapRow from '../../../components/WrapRow';

/** The window width that each segment needs for its label to show whole. */
const MIN_WIDTH_PER_SEGMENT = 75;

/** Picks one of `values`, 'all' or a series type: as segments, or as chips where those do not fit. */
function TypeFilter({ values, value, onChange }) {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const label = t('series.type');
    const options = values.map((each) => ({
        value: each,
        label: t(`seriesList.segments.${each}`),
    }));

    if (width >= options.length * MIN_WIDTH_PER_SEGMENT * fontScale) {
        return (
            <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
        );
    }
    return (
        <WrapRow role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role="radio"
                    aria-checked={option.value === value}
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </WrapRow>
    );
}

export default TypeFilter;
