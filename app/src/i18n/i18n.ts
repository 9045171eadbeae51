import { createInstance } from 'i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
