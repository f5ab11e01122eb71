import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../components/SegmentedControl';

const YEAR_COUNTS = [1, 2, 3, 5, 10];

/** Picks the horizon of the Savings tab. */
function YearCountControl({ value, onChange }) {
    const { t } = useTranslation();
    return (
        <SegmentedControl
            label={t('chart.horizon')}
            options={YEAR_COUNTS.map((count) => ({
                value: count,
                label: t('savings.yearsShort', { count }),
                accessibilityLabel: t('savings.years', { count }),
            }))}
            value={value}
            onChange={onChange}
        />
    );
}

export default YearCountControl;
