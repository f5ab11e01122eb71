import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { showSaveError } from '../../../hooks/useCommit';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeOverride } from '../describeOverride';
import { useOccurrenceReset } from '../useOccurrenceReset';
import { useLatestItems } from './useLatestItems';

/** The changed and skipped `occurrences` of a series. Reset saves at once, with Undo. */
function OverrideList({ seriesId, occurrences }) {
    const { t } = useTranslation();
    const resetOverride = useOccurrenceReset();
    const formatters = useFormatters();
    const { visibleItems, action } = useLatestItems(occurrences);

    function renderRow(occurrence) {
        const { key, baseDate } = occurrence;
        const date = formatters.formatDate(baseDate);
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
                        onPress={() => resetOverride(seriesId, occurrence).catch(showSaveError)}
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
