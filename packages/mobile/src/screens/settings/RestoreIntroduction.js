import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { SPACING } from '../../constants/theme';

const STEP_ICONS = {
    export: 'share-outline',
    check: 'document-text-outline',
    replace: 'swap-horizontal-outline',
};

/** Says where a backup comes from and what restoring it does, before a file is chosen. */
function RestoreIntroduction() {
    const { t } = useTranslation();
    return (
        <>
            <View style={styles.header}>
                <AppText role="heading" variant="heading">
                    {t('restore.emptyTitle')}
                </AppText>
                <AppText color="textSecondary">{t('restore.emptyDescription')}</AppText>
            </View>
            <ListGroup>
                {Object.entries(STEP_ICONS).map(([step, icon]) => (
                    <ListRow
                        key={step}
                        accessible
                        icon={icon}
                        title={t(`restore.steps.${step}`)}
                        subtitle={t(`restore.steps.${step}Detail`)}
                    />
                ))}
            </ListGroup>
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.xs, padding: SPACING.xs },
});

export default RestoreIntroduction;
