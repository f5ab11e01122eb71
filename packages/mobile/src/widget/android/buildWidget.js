import { getWidgetState } from '../widgetState';
import BalanceWidget from './BalanceWidget';
import { readInstance } from './widgetStorage';

/** Builds the element of one instance from its stored data, as of the timestamp `now`. */
export async function buildWidget(storage, { widgetId, width, height }, now) {
    const state = getWidgetState({ ...(await readInstance(storage, widgetId)), now });
    return <BalanceWidget state={state} width={width} height={height} />;
}
