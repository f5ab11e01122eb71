import { parseWidgetLink } from '../widget/widgetLink';
import { selectScopes } from './selectors';
import { updateSettings } from './settingsSlice';

/**
 * Makes the scope of each widget link the active one, starting with the link that launched the
 * app, then calls `onLink({isScopeAvailable})`. Returns the function that unsubscribes.
 */
export function subscribeToWidgetLinks(onLink) {
    return (dispatch, getState, { linking }) => {
        function openLink(url) {
            const scopeId = parseWidgetLink(url);
            if (scopeId === null) {
                return;
            }
            const isScopeAvailable = selectScopes(getState()).some(({ id }) => id === scopeId);
            if (isScopeAvailable) {
                dispatch(updateSettings({ activeScopeId: scopeId }));
            }
            onLink({ isScopeAvailable });
        }

        linking.getInitialURL().then(openLink);
        const subscription = linking.addEventListener('url', ({ url }) => openLink(url));
        return () => subscription.remove();
    };
}
