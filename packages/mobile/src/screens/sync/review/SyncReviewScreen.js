import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScreenList from '../../../components/layout/ScreenList';
import { SPACING } from '../../../constants/theme';
import { useGoBack } from '../../../hooks/useGoBack';
import { selectReviewSubjects } from '../../../store/sync/review';
import ReviewCard from './ReviewCard';

/** "Changed on two phones": what a merge dropped, or combined in a way that needs a look. */
function SyncReviewScreen() {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const subjects = useSelector(selectReviewSubjects);
    return (
        <Screen title={t('sync.review.title')}>
            <ScreenList
                data={subjects}
                keyExtractor={({ item }) => item.id}
                renderItem={({ item: subject }) => <ReviewCard subject={subject} />}
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    subjects.length > 0 ? (
                        <AppText variant="detail" color="textSecondary">
                            {t('sync.review.intro')}
                        </AppText>
                    ) : null
                }
                ListEmptyComponent={
                    <EmptyState
                        icon="checkmark-done-outline"
                        iconColor="green"
                        title={t('sync.review.emptyTitle')}
                        description={t('sync.review.emptyDetail')}
                        action={{ label: t('common.done'), onPress: goBack }}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.sm + SPACING.xs },
});

export default SyncReviewScreen;
