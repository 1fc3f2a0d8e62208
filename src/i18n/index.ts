// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';

import {
  DEFAULT_INTERFACE_LANGUAGE,
  selectInterfaceLanguage,
  type InterfaceLanguage,
} from './languages';
import { resources } from './resources';
import { getValidationMessage } from './validationMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_INTERFACE_LANGUAGE,
  fallbackLng: DEFAULT_INTERFACE_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

z.config({ customError: (issue) => getValidationMessage(issue, i18n.t) });

export function getInterfaceLanguage(): InterfaceLanguage {
  return selectInterfaceLanguage([i18n.language]);
}
