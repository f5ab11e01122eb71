import { createSlice } from '@reduxjs/toolkit';

import { i18n } from '../locales/i18n';
import { toLocalDateString } from '../utils/calendar';
import { getTextLocale } from '../utils/dateFormat';
import { recordsLoaded } from './recordsSlice';

/** State that lasts until the app closes: start-up progress, today's date and the region. */
const sessionSlice = createSlice({
    name: 'session',
    initialState: {
        /** 'loading', 'ready', 'failed', or 'outdated' when the database is from a later release. */
        status: 'loading',
        unreadableRowCount: 0,
        isInBackground: false,
        today: null,
        locale: null,
        regionCode: null,
        currency: null,
        weekStart: null,
    },
    reducers: {
        statusChanged(state, { payload: status }) {
            state.status = status;
        },
        environmentRead(state, { payload: environment }) {
            Object.assign(state, environment);
        },
        appForegrounded(state) {
            state.isInBackground = false;
        },
        appBackgrounded(state) {
            state.isInBackground = true;
        },
    },
    extraReducers: (builder) => {
        builder.addCase(recordsLoaded, (state, { payload: { rows } }) => {
            state.status = 'ready';
            state.unreadableRowCount = rows.filter((row) => row.record === undefined).length;
        });
    },
});

export const { appBackgrounded, appForegrounded, statusChanged } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

export const selectStatus = (state) => state.session.status;
export const selectUnreadableRowCount = (state) => state.session.unreadableRowCount;
export const selectIsInBackground = (state) => state.session.isInBackground;
export const selectToday = (state) => state.session.today;
export const selectLocale = (state) => state.session.locale;
export const selectRegionCode = (state) => state.session.regionCode;
export const selectDeviceCurrency = (state) => state.session.currency;

/** Reads today's date and the regional preferences from the device. */
export function refreshEnvironment() {
    return (dispatch, _getState, { clock, device }) => {
        const today = toLocalDateString(clock.now());
        const region = device.getRegion();
        // Texts that are built without the store order their dates by `i18n.language`.
        const textLocale = getTextLocale(region.locale);
        if (i18n.language !== textLocale) {
            i18n.changeLanguage(textLocale);
        }
        dispatch(sessionSlice.actions.environmentRead({ today, ...region }));
    };
}
