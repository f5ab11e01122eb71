import { selectAppearance } from './settingsSlice';

/** Passes the Appearance setting to the system, whose share sheet and scroll bars follow it. */
export function addAppearanceListeners(startListening) {
    startListening({
        predicate: (_action, state, previousState) =>
            selectAppearance(state) !== selectAppearance(previousState),
        effect(_action, { getState, extra }) {
            const appearance = selectAppearance(getState());
            extra.appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
        },
    });
}
