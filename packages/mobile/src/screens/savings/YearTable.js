import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import YearRow from './YearRow';

const NO_YEARS = [];

/** The totals of each year of the projection, counted from today. */
function YearTable({ years }) {
    const { t } = useTranslation();
    // The table starts below the fold, so it renders after the chart.
    const deferredYears = useDeferredValue(years, NO_YEARS);
    return (
        <Section title={t('savings.byYear')}>
            <ListGroup>
                {deferredYears.map(
                    ({ toDate, incoming, outgoing, setAside, closingBalance }, index) => (
                        <YearRow
                            key={toDate}
                            yearNumber={index + 1}
                            {...{ toDate, incoming, outgoing, setAside, closingBalance }}
                        />
                    ),
                )}
            </ListGroup>
        </Section>
    );
}

export default YearTable;
