import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AccountAvatar from '../../../components/AccountAvatar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ColumnRow from '../../../components/ColumnRow';
import ErrorBanner from '../../../components/ErrorBanner';
import IconTile from '../../../components/IconTile';
import ItemTile from '../../../components/ItemTile';
import ListRow from '../../../components/ListRow';
import StatTile from '../../../components/StatTile';
import WrapRow from '../../../components/WrapRow';
import { getSeriesType } from '../../../forecast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCommit } from '../../../hooks/useCommit';
import { useFormatters } from '../../../hooks/useFormatters';
import { reverseOutcome } from '../../../services/sync/conflicts/reviewItems';
import { selectRecords } from '../../../store/selectors';
import { confirmReviewItem } from '../../../store/sync/review';
import { describeReviewItem } from './describeReviewItem';

const MIN_BUTTON_WIDTH = 120;

function renderTile({ table, record }) {
    if (table === 'accounts') {
        return <AccountAvatar account={record} />;
    }
    if (table === 'scenarios') {
        return <IconTile icon="flask-outline" color="violet" />;
    }
    const type = table === 'savingsGoals' ? 'goal' : getSeriesType(record);
    return <ItemTile icon={record.icon} name={record.name} type={type} />;
}

/** Returns the route on which the user can check `item`. */
function getCheckRoute({ reason, table, recordId }) {
    if (table !== 'accounts') {
        return ['SeriesEditor', { seriesId: recordId }];
    }
    return reason === 'currency' ? ['AccountEditor', { accountId: recordId }] : ['AccountSwitcher'];
}

/** One question of "Changed on two phones", with its two answers. */
function ReviewCard({ subject }) {
    const { t } = useTranslation();
    const commit = useCommit();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const records = useSelector(selectRecords);
    const { runAction, errorMessage } = useAsyncAction();
    const { item } = subject;
    const { namedEntry, title, subtitle, options, confirmLabel, reverseLabel, reversedMessage } =
        describeReviewItem(subject, { records, formatters });

    const reverseItem = () => commit(reverseOutcome, item, { undoMessage: reversedMessage });
    const openItem = () => navigation.navigate(...getCheckRoute(item));

    return (
        <Card role="group" aria-label={title}>
            <ListRow
                leading={renderTile(namedEntry)}
                title={title}
                subtitle={subtitle}
                style={styles.header}
            />
            {options && (
                <WrapRow>
                    {options.map((option) => (
                        <StatTile key={option.label} variant="strong" {...option} />
                    ))}
                </WrapRow>
            )}
            <ErrorBanner message={errorMessage} />
            <ColumnRow minColumnWidth={MIN_BUTTON_WIDTH}>
                <Button
                    variant={options ? 'primary' : 'secondary'}
                    label={confirmLabel}
                    onPress={() => runAction(() => dispatch(confirmReviewItem(item)))}
                />
                <Button
                    variant={item.kind === 'deletionRequest' ? 'danger' : 'secondary'}
                    label={reverseLabel ?? t('sync.review.check')}
                    onPress={reverseLabel ? () => runAction(reverseItem) : openItem}
                />
            </ColumnRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: 0, paddingVertical: 0 },
});

export default ReviewCard;
