import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Stat from '../../components/Stat';
import FooterDivider from '../../components/timeline/FooterDivider';
import { SPACING } from '../../constants/theme';

/** The bottom of an expanded cycle card: a link to its hidden rows, and its two balances. */
function CycleFooter({ cycle, hiddenRowCount, onExpand }) {
    const { t } = useTranslation();
    const { openingBalance, closingBalance, nextPaydayDate } = cycle;
    return (
        <>
            {hiddenRowCount > 0 && (
                <Button
                    variant="link"
                    label={t('payCycle.showMore', { count: hiddenRowCount })}
                    style={styles.showMore}
                    onPress={() => onExpand(cycle, true)}
                />
            )}
            <FooterDivider />
            <View style={styles.balances}>
                <Stat
                    label={t('timeline.openingBalance')}
                    value={openingBalance}
                    isBalance
                    testID="openingBalance"
                />
                <Stat
                    label={t(
                        nextPaydayDate ? 'payCycle.beforeNextPayday' : 'timeline.closingBalance',
                    )}
                    value={closingBalance}
                    isBalance
                    style={styles.closing}
                    testID="closingBalance"
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    showMore: { justifyContent: 'flex-start', marginBottom: -SPACING.sm },
    balances: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    closing: { alignItems: 'flex-end', marginLeft: 'auto' },
});

export default memo(CycleFooter);
