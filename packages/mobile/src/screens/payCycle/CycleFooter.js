import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Divider from '../../components/Divider';
import Stat from '../../components/Stat';
import { SPACING } from '../../constants/theme';

/** The bottom of a cycle card: its opening and closing balances. */
function CycleFooter({ cycle: { openingBalance, closingBalance, nextPaydayDate } }) {
    const { t } = useTranslation();
    return (
        <>
            <Divider />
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
    balances: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    closing: { alignItems: 'flex-end', marginLeft: 'auto' },
});

export default memo(CycleFooter);
