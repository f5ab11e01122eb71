/** The dev controls, which CONTRIBUTING.md lists. */
export const queryParameters = new URLSearchParams(window.location.search);
