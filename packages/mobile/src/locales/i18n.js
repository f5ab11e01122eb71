import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import accounts from './en/accounts.json';
import common from './en/common.json';
import planning from './en/planning.json';
import series from './en/series.json';
import settings from './en/settings.json';
import sync from './en/sync.json';
import timeline from './en/timeline.json';
import widget from './en/widget.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: common } },
    // React Native renders plain text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
});

for (const part of [accounts, planning, series, settings, sync, timeline, widget]) {
    i18n.addResourceBundle('en', 'translation', part, true);
}
