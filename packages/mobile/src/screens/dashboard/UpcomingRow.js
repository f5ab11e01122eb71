import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import { ENTRY_KINDS } from '../../constants/entryKinds';
import { useFormatters } from '../../hooks/useFormatters';
import { selectAccountById, selectScope } from '../../store/selectors';

/** A coming payday or bill, which opens its series' editor. */
function UpcomingRow({ entry }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatRelativeDate } = useFormatters();
    const isCombined = useSelector(selectScope).account === null;
    const account = useSelector((state) => selectAccountById(state, entry.accountId));
    const { icon, color, amountColor } = ENTRY_KINDS[entry.kind];
    const isBill = entry.kind === 'bill';
    const details = [
        formatDate(entry.date),
        !isBill && formatRelativeDate(entry.date),
        entry.paidFromGoal > 0 && t('dashboard.paidFromGoal'),
        isCombined && account?.name,
    ];
    return (
        <ListRow
            icon={icon}
            iconColor={isCombined ? account?.colour : color}
            title={entry.name}
            subtitle={details.filter(Boolean).join(' · ')}
            trailing={
                <Amount
                    value={isBill ? -entry.amount : entry.amount}
                    showPlus
                    color={amountColor}
                />
            }
            onPress={() => navigation.navigate('SeriesEditor', { seriesId: entry.seriesId })}
        />
    );
}

export default UpcomingRow;
