import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ColumnRow from '../../components/ColumnRow';
import StatTile from '../../components/StatTile';
import { TYPOGRAPHY } from '../../constants/theme';
import { SPENDING_DAY_COUNT } from '../../forecast';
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

/** Today's balance with the age of its last update, and what is free to spend. */
function SummaryTiles({ summary: { todayBalance, freeToSpend } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const records = useSelector(selectRecords);
    const accounts = useSelector(selectScopeAccounts);
    const today = useSelector(selectToday);
    const figures = [todayBalance, freeToSpend.amount].map((amount) =>
        formatters.formatMoney(amount),
    );
    const lastUpdate =
        accounts.length > 0 ? describeLastUpdate(accounts, { records, today }, formatters) : null;
    return (
        <ColumnRow minColumnWidth={getTileWidth(figures)}>
            <StatTile
                testID="today-balance"
                label={t('dashboard.today')}
                value={todayBalance}
                isBalance
                caption={lastUpdate?.text}
                captionColor={lastUpdate?.isStale && 'warning'}
            />
            {freeToSpend.accounts.length > 0 && (
                <StatTile
                    testID="free-to-spend"
                    label={t('freeToSpend.title')}
                    value={freeToSpend.amount}
                    caption={
                        freeToSpend.includesOverdraft
                            ? t('freeToSpend.withOverdraft')
                            : t('freeToSpend.range', { count: SPENDING_DAY_COUNT })
                    }
                    onPress={() => navigation.navigate('FreeToSpend')}
                />
            )}
        </ColumnRow>
    );
}

export default SummaryTiles;
