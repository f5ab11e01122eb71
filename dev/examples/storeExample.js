import { toPendingRows } from '@paytide/mobile/src/services/localChanges';
import { toLocalDateString } from '@paytide/mobile/src/utils/calendar';

import { clock } from '../standIns/clock';
import { database } from '../standIns/database';
import { EXAMPLES } from './examples';

/** Stores the example called `name`, if one is given. A database that has records is left alone. */
export function storeExample(name) {
    if (name === null) {
        return;
    }
    if (!(name in EXAMPLES)) {
        throw new Error(`example "${name}" is not one of: ${Object.keys(EXAMPLES).join(', ')}`);
    }
    database.runTransaction(async (queries) => {
        if ((await queries.listRecordRows()).length === 0) {
            await queries.writeRows(toPendingRows(EXAMPLES[name](toLocalDateString(clock.now()))));
        }
    });
}
