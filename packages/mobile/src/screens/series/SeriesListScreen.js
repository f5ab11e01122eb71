import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import SegmentedControl from '../../components/SegmentedControl';
import { ENTRY_KINDS } from '../../constants/entryKinds';
import { SPACING } from '../../constants/theme';
import { selectScope } from '../../store/selectors';
import { selectAddableTypes, selectSeriesItems } from '../../store/seriesSelectors';
import EverydaySpendingOffer from './EverydaySpendingOffer';
import SeriesItemList from './SeriesItemList';

/** The active scope's income, bills, allocations and transfers, one type at a time. */
function SeriesListScreen({ navigation, route }) {
    const { t } = useTranslation();
    const scope = useSelector(selectScope);
    const addableTypes = useSelector(selectAddableTypes);
    const itemsByType = useSelector((state) => selectSeriesItems(state, scope.accountIds));
    const chosenType = route.params?.type;
    const types = Object.keys(itemsByType).filter(
        (value) => addableTypes.includes(value) || itemsByType[value].length > 0,
    );
    const type = types.includes(chosenType) ? chosenType : types[0];
    const items = itemsByType[type];
    const addAction = {
        icon: 'add',
        label: t(`series.types.${type}.add`),
        onPress: () => navigation.navigate('SeriesEditor', { type }),
    };

    return (
        <Screen
            title={t('header.incomeAndBills')}
            footer={items.length > 0 && addableTypes.includes(type) && <Button {...addAction} />}
        >
            <View style={styles.segments}>
                <SegmentedControl
                    label={t('series.type')}
                    options={types.map((value) => ({
                        value,
                        label: t(`series.types.${value}.plural`),
                    }))}
                    value={type}
                    onChange={(value) => navigation.setParams({ type: value })}
                />
            </View>
            {items.length > 0 ? (
                <SeriesItemList key={type} items={items} showsAccount={!scope.account} />
            ) : (
                <ScreenScrollView>
                    <EmptyState
                        icon={ENTRY_KINDS[type].icon}
                        title={t(`series.types.${type}.empty`)}
                        description={t(`series.types.${type}.description`)}
                        action={addAction}
                    />
                    {type === 'bill' && <EverydaySpendingOffer />}
                </ScreenScrollView>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    segments: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});

export default SeriesListScreen;
