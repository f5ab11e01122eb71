import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import ItemTile from '../../components/ItemTile';
import ListRow from '../../components/ListRow';
import { describeEntry } from '../../components/timeline/describeEntry';
import { useFormatters } from '../../hooks/useFormatters';
import { selectEntryContext } from '../../store/timelineSelectors';

/** A forecast `entry`, with the amount and notes that the timeline gives it after `detail`. */
function DashboardRow({ entry, detail, ...rowProps }) {
    const { t } = useTranslation();
    const { title, note, amountText, amountColor } = describeEntry(
        entry,
        useSelector(selectEntryContext),
        useFormatters(),
    );
    const details = [detail, note, entry.isOverridden && t('timeline.changed')];
    return (
        <ListRow
            leading={<ItemTile icon={entry.icon} name={entry.name} type={entry.kind} />}
            title={title}
            subtitle={details.filter(Boolean).join(' · ')}
            trailing={
                <AppText variant="row" color={amountColor} style={styles.amount}>
                    {amountText}
                </AppText>
            }
            {...rowProps}
        />
    );
}

const styles = StyleSheet.create({
    amount: { fontVariant: ['tabular-nums'] },
});

export default DashboardRow;
