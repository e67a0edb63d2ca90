import { createInstance, type i18n } from 'i18next';

import * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React Native renders interpolated values as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return translator;
}
