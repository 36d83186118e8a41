import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '../locales/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

/** For code outside components, which use `useTranslation` instead. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
