const DASHBOARD_URL = 'paytide://dashboard';
const SCOPE_PARAMETER = 'widgetScope';

/** Returns the URL that a tap on a widget opens. With a null `scopeId` it only opens the app. */
export function buildWidgetLink(scopeId) {
    return scopeId === null
        ? DASHBOARD_URL
        : `${DASHBOARD_URL}?${new URLSearchParams({ [SCOPE_PARAMETER]: scopeId })}`;
}

/** Returns the scope id that `url` names, or null when `url` is null or names none. */
export function parseWidgetLink(url) {
    const query = url?.match(/\?([^#]*)/)?.[1] ?? '';
    return new URLSearchParams(query).get(SCOPE_PARAMETER);
}
