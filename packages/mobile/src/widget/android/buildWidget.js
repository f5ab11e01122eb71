import { THEMES } from '../../constants/theme';
import { getWidgetState } from '../widgetState';
import BalanceWidget from './BalanceWidget';
import { readInstance } from './widgetStorage';

/**
 * Builds one instance from its stored data, as of the timestamp `now`. The result is the element of
 * the theme that the Appearance setting names, or `{light, dark}` for the launcher to choose from.
 */
export async function buildWidget(storage, { widgetId, width, height }, now) {
    const instance = await readInstance(storage, widgetId);
    const state = getWidgetState({ ...instance, now });
    const appearance = instance.snapshot?.appearance ?? 'system';
    const buildElement = (scheme) => (
        <BalanceWidget state={state} colors={THEMES[scheme].colors} width={width} height={height} />
    );
    return appearance === 'system'
        ? { light: buildElement('light'), dark: buildElement('dark') }
        : buildElement(appearance);
}
