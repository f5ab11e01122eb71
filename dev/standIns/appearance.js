/** Sets the colour scheme of the browser's own controls, such as its scroll bars. */
export const appearance = {
    setColorScheme(scheme) {
        document.body.style.colorScheme = scheme === 'unspecified' ? '' : scheme;
    },
};
