// Hermes has no plural rules of its own.
import 'intl-pluralrules';

import { type Language, LANGUAGES } from '@cbq/domain/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';

import { account } from './account';
import { boq } from './boq';
import { certificates } from './certificates';
import { common } from './common';
import { detail } from './detail';
import { diary } from './diary';
import { documents } from './documents';
import { exporting } from './exporting';
import { invoices } from './invoices';
import { library } from './library';
import { partners } from './partners';
import { picker } from './picker';
import { projects } from './projects';
import { sheets } from './sheets';
import { stock } from './stock';
import { sync } from './sync';
import { team } from './team';
import { tenders } from './tenders';

export const TEXTS = {
  account,
  boq,
  certificates,
  common,
  detail,
  diary,
  documents,
  exporting,
  invoices,
  library,
  partners,
  picker,
  projects,
  sheets,
  stock,
  sync,
  team,
  tenders,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof TEXTS]: (typeof TEXTS)[Feature]['en'] } };
  }
}

const textsIn = (language: Language): { translation: object } => ({
  translation: Object.fromEntries(
    Object.entries(TEXTS).map(([feature, texts]) => [feature, texts[language]]),
  ),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: textsIn('en'), hr: textsIn('hr') },
  lng: LANGUAGES.find((language) => language === getLocales()[0]?.languageCode) ?? 'en',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18n.language as Language;

// Screen readers choose their voice by the page's language.
function labelPage(): void {
  // eslint-disable-next-line no-restricted-globals
  if (Platform.OS === 'web') document.documentElement.lang = i18n.language;
}
labelPage();
i18n.on('languageChanged', labelPage);
