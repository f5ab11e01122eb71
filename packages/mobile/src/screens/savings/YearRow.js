import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Stat from '../../components/Stat';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** One year of YearTable. Its figures wrap onto further lines rather than being rounded. */
function YearRow({ yearNumber, toDate, incoming, outgoing, setAside, closingBalance }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const totalProps = { variant: 'captionStrong', style: styles.total };
    return (
        <View style={styles.year}>
            <View style={styles.line}>
                <View accessible>
                    <AppText variant="caption">
                        {t('savings.yearEnd', { date: formatDate(toDate, 'monthDayYear') })}
                    </AppText>
                    <AppText variant="strong">{t('savings.year', { yearNumber })}</AppText>
                </View>
                <Stat
                    isBalance
                    label={t('savings.closingBalance')}
                    value={closingBalance}
                    variant="strong"
                    style={styles.closing}
                />
            </View>
            <View style={styles.line}>
                <Stat
                    label={t('savings.incoming')}
                    value={incoming}
                    color="income"
                    {...totalProps}
                />
                <Stat label={t('savings.outgoing')} value={outgoing} {...totalProps} />
                <Stat
                    label={t('savings.setAside')}
                    value={setAside}
                    color="savings"
                    {...totalProps}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    year: { gap: SPACING.sm, paddingVertical: SPACING.sm + SPACING.xs },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: SPACING.sm,
    },
    total: { minWidth: '28%' },
    closing: { alignItems: 'flex-end' },
});

export default memo(YearRow);
