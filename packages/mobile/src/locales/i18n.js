import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    lng: 'en-US',
    resources: { en: { translation: en } },
    // React Native renders plain text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
});
