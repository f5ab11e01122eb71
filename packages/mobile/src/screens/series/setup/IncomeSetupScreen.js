import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ClosingNotice from '../../../components/ClosingNotice';
import Icon from '../../../components/Icon';
import Screen from '../../../components/layout/Screen';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import PageHeading from '../../../components/PageHeading';
import Section from '../../../components/Section';
import WrapRow from '../../../components/WrapRow';
import { ENTRY_KINDS } from '../../../constants/entryKinds';
import { ITEM_ICONS } from '../../../constants/itemIcons';
import { selectAccountById } from '../../../store/selectors';
import { selectSeriesItems } from '../../../store/seriesSelectors';
import { selectToday } from '../../../store/sessionSlice';
import SeriesRow from '../list/SeriesRow';
import { listBillPresets } from './billPresets';

/** The optional step after the account `accountId` is created: its pay and its bills. */
function IncomeSetupScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { accountId } = route.params;
    const account = useSelector((state) => selectAccountById(state, accountId));
    const today = useSelector(selectToday);
    const accountIds = useMemo(() => [accountId], [accountId]);
    const items = useSelector((state) => selectSeriesItems(state, accountIds));
    const hasItems = items.length > 0;
    const hasIncome = items.some(({ type }) => type === 'income');
    const openEditor = (type, params) =>
        navigation.navigate('SeriesEditor', { type, accountId, ...params });

    if (!account) {
        return <ClosingNotice message={t('editErrors.accountNotFound')} />;
    }
    const incomeName = hasIncome ? undefined : t(`setup.incomeNames.${account.kind}`);
    return (
        <Screen
            title={t('setup.title')}
            footer={
                <Button
                    variant={hasItems ? 'primary' : 'secondary'}
                    label={hasItems ? t('common.done') : t('setup.skip')}
                    onPress={() => navigation.popTo('Home', { screen: 'Dashboard' })}
                />
            }
        >
            <ScreenScrollView>
                <PageHeading title={t('setup.heading')} description={t('setup.intro')} />
                <ListGroup>
                    <ListRow
                        icon={ENTRY_KINDS.income.icon}
                        iconColor={ENTRY_KINDS.income.color}
                        title={t(hasIncome ? 'setup.otherIncome' : 'series.types.income.name')}
                        subtitle={t('addSeries.descriptions.income')}
                        trailing={<Icon name="add" color="accentText" />}
                        onPress={() => openEditor('income', { name: incomeName })}
                    />
                </ListGroup>
                <WrapRow role="group" aria-label={t('setup.billsLabel')}>
                    {listBillPresets(items, today).map(({ iconKey, label, params }) => (
                        <Chip
                            key={iconKey}
                            icon={ITEM_ICONS[iconKey].glyph}
                            label={label}
                            onPress={() => openEditor('bill', params)}
                        />
                    ))}
                    <Chip
                        icon="add"
                        label={t('setup.otherBill')}
                        onPress={() => openEditor('bill')}
                    />
                </WrapRow>
                {hasItems && (
                    <Section title={t('setup.added')}>
                        <ListGroup testID="setup-items">
                            {items.map((item) => (
                                <SeriesRow key={item.series.id} item={item} />
                            ))}
                        </ListGroup>
                    </Section>
                )}
            </ScreenScrollView>
        </Screen>
    );
}

export default IncomeSetupScreen;
