export function useWidgetLinks() {}
