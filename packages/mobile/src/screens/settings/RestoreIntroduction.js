import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import PageHeading from '../../components/PageHeading';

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
            <PageHeading
                title={t('restore.emptyTitle')}
                description={t('restore.emptyDescription')}
            />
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

export default RestoreIntroduction;
