import { useTranslation } from 'react-i18next';

import { getBalanceColor } from '../../components/getBalanceColor';
import Stat from '../../components/Stat';
import { useFormatters } from '../../hooks/useFormatters';
import { getDebtHeadline } from './debtComparison';

/** The main figure of a debt's scenario, and the lowest balance of its paying account. */
function PinnedDebtFigures({ comparison }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const [payer] = comparison.payers;
    return (
        <>
            <Stat showPlus variant="title" {...getDebtHeadline(comparison, formatters)} />
            {payer && (
                <Stat
                    variant="title"
                    label={t('debts.sandbox.lowestIn', { name: payer.name })}
                    value={payer.scenario.balance}
                    color={getBalanceColor(payer.scenario.balance, payer.minimumBalance)}
                />
            )}
        </>
    );
}

export default PinnedDebtFigures;
