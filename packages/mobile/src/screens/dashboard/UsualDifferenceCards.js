import { useSelector } from 'react-redux';

import { findReconciliation } from '../../records';
import { selectRecords, selectScopeAccounts } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import UsualDifferenceCard from '../balance/UsualDifferenceCard';

/** The usual difference of each account of the scope whose balance was updated today. */
function UsualDifferenceCards() {
    const records = useSelector(selectRecords);
    const today = useSelector(selectToday);
    return useSelector(selectScopeAccounts)
        .filter(({ id }) => findReconciliation(records, id, today))
        .map((account) => <UsualDifferenceCard key={account.id} account={account} />);
}

export default UsualDifferenceCards;
