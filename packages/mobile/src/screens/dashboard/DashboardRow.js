import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import { ENTRY_KINDS } from '../../constants/entryKinds';
import { getAccountColorName } from '../../constants/theme';
import { selectAccountById, selectScope } from '../../store/selectors';

const SIGNS_BY_KIND = { income: 1, transferIn: 1, bill: -1, allocation: -1, transferOut: -1 };

/** A forecast `entry` at its face value. `detail` starts the subtitle. */
function DashboardRow({ entry, detail, onPress }) {
    const { t } = useTranslation();
    const isCombined = useSelector(selectScope).account === null;
    const account = useSelector((state) => selectAccountById(state, entry.accountId));
    const { icon, color, amountColor } = ENTRY_KINDS[entry.kind];
    // A transfer within the scope has no sign.
    const sign = SIGNS_BY_KIND[entry.kind];
    const details = [
        detail,
        entry.isOverridden && !entry.isUnconfirmed && t('timeline.changed'),
        entry.paidFromGoal > 0 && t('dashboard.paidFromGoal'),
        isCombined && account?.name,
    ];
    return (
        <ListRow
            icon={icon}
            iconColor={isCombined && account ? getAccountColorName(account.colour) : color}
            title={entry.name}
            subtitle={details.filter(Boolean).join(' · ')}
            trailing={
                <Amount
                    value={entry.amount * (sign ?? 1)}
                    showPlus={sign !== undefined}
                    color={amountColor}
                />
            }
            onPress={onPress}
        />
    );
}

export default DashboardRow;
