/** The two waves of the Paytide mark, as SVG paths in a 100 by 100 box. */
export const LOGO_WAVES = {
    upper: 'M18 58C29 58 28 42 39 42S49 52 59 52 69 27 82 27',
    lower: 'M18 75C29 75 28 62 39 62S49 70 59 70 70 53 82 53',
};

/** Returns the mark on its tile as an SVG document, which both widget platforms can draw. */
export function buildLogoSvg({ accent, accentText }) {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100" viewBox="0 0 100 100">
        <rect x="1.5" y="1.5" width="97" height="97" rx="25" stroke-width="3"
            fill="${accent}" fill-opacity="0.14" stroke="${accent}" stroke-opacity="0.4"/>
        <g fill="none" stroke-width="6.5" stroke-linecap="round">
            <path d="${LOGO_WAVES.lower}" stroke="${accent}" stroke-opacity="0.5"/>
            <path d="${LOGO_WAVES.upper}" stroke="${accentText}"/>
        </g>
    </svg>`;
}
