import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import YearRow from './YearRow';

/** The totals of each year of the projection, counted from today. */
function YearTable({ years }) {
    const { t } = useTranslation();
    return (
        <Section title={t('savings.byYear')}>
            <ListGroup>
                {years.map(({ toDate, incoming, outgoing, setAside, closingBalance }, index) => (
                    <YearRow
                        key={toDate}
                        yearNumber={index + 1}
                        {...{ toDate, incoming, outgoing, setAside, closingBalance }}
                    />
                ))}
            </ListGroup>
        </Section>
    );
}

export default YearTable;
