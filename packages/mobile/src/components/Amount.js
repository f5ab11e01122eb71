import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useBalanceColor } from '../hooks/useBalanceColor';
import { useFormatters } from '../hooks/useFormatters';
import AppText from './AppText';

/**
 * A money figure in minor units of the active scope's currency, unless `currency` is given. A
 * balance (`isBalance`) takes the colour that useBalanceColor gives it for `accounts`, if any.
 */
function Amount({
    value,
    currency,
    showPlus,
    isBalance = false,
    accounts,
    variant = 'row',
    color,
    style,
    ...textProps
}) {
    const { formatMoney } = useFormatters();
    const getBalanceColor = useBalanceColor(accounts);
    return (
        <AppText
            variant={variant}
            color={(isBalance && getBalanceColor(value)) || color}
            style={[styles.amount, style]}
            {...textProps}
        >
            {formatMoney(value, { currency, showPlus })}
        </AppText>
    );
}

const styles = StyleSheet.create({
    amount: { fontVariant: ['tabular-nums'] },
});

export default memo(Amount);
