import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { showSaveError, useCommit } from '../../../hooks/useCommit';
import { useFormatters } from '../../../hooks/useFormatters';
import { resetOccurrence } from '../../../records';
import { describeOverride } from '../describeOverride';
import { useLatestItems } from './useLatestItems';

/** The changed and skipped `occurrences` of a series. Reset saves at once, with Undo. */
function OverrideList({ seriesId, occurrences }) {
    const { t } = useTranslation();
    const commit = useCommit();
    const formatters = useFormatters();
    const { visibleItems, action } = useLatestItems(occurrences);

    function renderRow(occurrence) {
        const { key, usualDate } = occurrence;
        const date = formatters.formatDate(usualDate);
        const resetOverride = () =>
            commit(
                resetOccurrence,
                { seriesId, key },
                { undoMessage: t('series.overrides.resetNotice', { date }) },
            ).catch(showSaveError);
        return (
            <ListRow
                key={key}
                title={date}
                subtitle={describeOverride(occurrence, formatters)}
                trailing={
                    <Button
                        variant="link"
                        label={t('series.reset')}
                        aria-label={t('series.overrides.resetLabel', { date })}
                        onPress={resetOverride}
                    />
                }
            />
        );
    }

    return occurrences.length === 0 ? null : (
        <Section title={t('series.overrides.title')} action={action}>
            <ListGroup>{visibleItems.map(renderRow)}</ListGroup>
        </Section>
    );
}

export default OverrideList;
