import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FigureTable from '../../components/FigureTable';
import Section from '../../components/Section';
import { SPACING } from '../../constants/theme';
import { useBalanceColor } from '../../hooks/useBalanceColor';
import { useFormatters } from '../../hooks/useFormatters';

const NO_YEARS = [];

/** The totals and closing figures of each year from today. A figure that is always 0 is left out. */
function YearTable({ years, hasSavings }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const getBalanceColor = useBalanceColor();
    // The table starts below the fold, so it renders after the chart.
    const deferredYears = useDeferredValue(years, NO_YEARS);
    const hasFigure = (name) => years.some((year) => year[name] !== 0);
    const hasSetAside = hasFigure('setAside');
    const setAsideNote = { label: t('savings.setAside'), color: 'savings' };

    const columns = [
        hasFigure('incoming') && {
            label: t('savings.incoming'),
            createCell: ({ incoming }) => ({ value: incoming, color: 'income' }),
        },
        (hasFigure('outgoing') || hasSetAside) && {
            label: t('savings.outgoing'),
            heading: hasSetAside && (
                <>
                    <AppText variant="caption">{t('savings.outgoing')}</AppText>
                    <AppText variant="small" color={setAsideNote.color}>
                        {setAsideNote.label}
                    </AppText>
                </>
            ),
            createCell: ({ outgoing, setAside }) => ({
                value: outgoing,
                note: hasSetAside ? { ...setAsideNote, value: setAside } : undefined,
            }),
        },
        {
            label: t('savings.balance'),
            createCell: ({ closingBalance }) => ({
                value: closingBalance,
                color: getBalanceColor(closingBalance),
                isStrong: true,
            }),
        },
        hasSavings && {
            label: t('savings.savings'),
            createCell: ({ closingSavings }) => ({
                value: closingSavings,
                color: 'savings',
                isStrong: true,
            }),
        },
    ].filter(Boolean);

    return (
        <Section title={t('savings.byYear')}>
            <Card style={styles.card}>
                <FigureTable
                    label={t('savings.byYear')}
                    cornerLabel={t('savings.yearEnd')}
                    columns={columns}
                    rows={deferredYears.map((year) => ({
                        label: formatDate(year.toDate, 'monthYear'),
                        cells: columns.map(({ createCell }) => createCell(year)),
                    }))}
                    maxFigureLength={8}
                    minLabelWidth={58}
                    minColumnWidth={60}
                    isDense
                />
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACING.md - 1, paddingBottom: SPACING.sm },
});

export default memo(YearTable);
