import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ItemTile from '../../../components/ItemTile';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import RowAmount from '../../../components/RowAmount';
import Section from '../../../components/Section';
import { getEntryRoute } from '../../../components/timeline/getEntryRoute';
import { isEstimate } from '../../../forecast';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectUpcomingDebtEntries } from '../../../store/debtSelectors';
import { selectEntryContext } from '../../../store/timelineSelectors';
import { describeDebtBalance } from '../describeDebt';

/** The Weekly tab lists the others. */
const MAX_ROW_COUNT = 5;

/** The next charges and payments of a card or loan, each as a change in what is owed. */
function ComingUpSection() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const entries = useSelector(selectUpcomingDebtEntries);
    const { accounts, today } = useSelector(selectEntryContext);

    function renderEntry(entry) {
        const { id, kind, date, delta, balance } = entry;
        const payingAccount = kind === 'payment' && accounts[entry.otherAccountId];
        const details = [
            formatters.formatDate(date),
            isEstimate(entry, today) && t('timeline.estimate'),
        ];
        return (
            <ListRow
                key={id}
                leading={
                    <ItemTile
                        icon={entry.icon}
                        name={payingAccount ? null : entry.name}
                        type={kind}
                    />
                }
                title={
                    payingAccount
                        ? t('debts.dashboard.paymentFrom', { name: payingAccount.name })
                        : (entry.name ?? t(`timeline.${kind}`))
                }
                subtitle={details.filter(Boolean).join(' · ')}
                trailing={
                    <RowAmount
                        value={0 - delta}
                        caption={describeDebtBalance(balance, formatters)}
                    />
                }
                onPress={() => navigation.navigate(...getEntryRoute(entry))}
            />
        );
    }

    return (
        <Section
            title={t('debts.dashboard.comingUp')}
            action={{
                label: t('common.add'),
                icon: 'add',
                onPress: () => navigation.navigate('AddSeries'),
            }}
        >
            <ListGroup testID="coming-up">
                {entries.slice(0, MAX_ROW_COUNT).map(renderEntry)}
                {entries.length === 0 && (
                    <ListRow icon="calendar-outline" title={t('debts.dashboard.nothingComing')} />
                )}
                {entries.length > MAX_ROW_COUNT && (
                    <ListRow
                        title={t('debts.dashboard.seeAll')}
                        hasChevron
                        onPress={() => navigation.navigate('Weekly')}
                    />
                )}
            </ListGroup>
        </Section>
    );
}

export default ComingUpSection;
