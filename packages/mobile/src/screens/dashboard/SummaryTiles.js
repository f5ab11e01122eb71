import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ColumnRow from '../../components/ColumnRow';
import StatTile from '../../components/StatTile';
import { TYPOGRAPHY } from '../../constants/theme';
import { DIGIT_WIDTH_RATIO } from '../../hooks/useFittedFontSize';
import { useFormatters } from '../../hooks/useFormatters';
import { selectRecords, selectScopeAccounts } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import { describeLastUpdate } from './describeLastUpdate';

const MIN_TILE_WIDTH = 120;
const TILE_PADDING = 24;

/** Returns the width at which a tile shows the longest of the `figures` whole. */
function getTileWidth(figures) {
    const digitWidth = TYPOGRAPHY.title.fontSize * DIGIT_WIDTH_RATIO;
    return Math.max(
        MIN_TILE_WIDTH,
        ...figures.map(({ length }) => length * digitWidth + TILE_PADDING),
    );
}

/** Today's balance with the age of its last update, and the lowest balance before the next payday. */
function SummaryTiles({ summary: { todayBalance, lowestBeforePayday } }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const records = useSelector(selectRecords);
    const accounts = useSelector(selectScopeAccounts);
    const today = useSelector(selectToday);
    const figures = [todayBalance, lowestBeforePayday?.balance ?? 0].map((balance) =>
        formatters.formatMoney(balance),
    );
    return (
        <ColumnRow minColumnWidth={getTileWidth(figures)}>
            <StatTile
                testID="today-balance"
                label={t('dashboard.today')}
                value={todayBalance}
                isBalance
                caption={
                    accounts.length > 0 &&
                    describeLastUpdate(accounts, { records, today }, formatters)
                }
            />
            {lowestBeforePayday && (
                <StatTile
                    testID="lowest-before-payday"
                    label={t('dashboard.lowestBeforePayday')}
                    value={lowestBeforePayday.balance}
                    isBalance
                    caption={
                        lowestBeforePayday.date === today
                            ? t('dashboard.today')
                            : formatters.formatDate(lowestBeforePayday.date)
                    }
                />
            )}
        </ColumnRow>
    );
}

export default SummaryTiles;
