import i18next from 'i18next';
import mapValues from 'lodash/mapValues';
import { initReactI18next, useTranslation } from 'react-i18next';
import type { Language } from '../../domain/language';
import { common } from './common';
import { compare } from './compare';
import { library } from './library';
import { materials } from './materials';
import { outlines } from './outlines';
import { reader } from './reader';
import { sync } from './sync';

const groups = { common, reader, compare, outlines, library, materials, sync };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Group in keyof typeof groups]: (typeof groups)[Group]['ko'] } };
  }
}

export function resolveLanguage(choice: Language | 'device'): Language {
  if (choice !== 'device') return choice;
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ko') ? 'ko' : 'en';
}

export function startI18n(language: Language): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    resources: {
      ko: { translation: mapValues(groups, group => group.ko) },
      en: { translation: mapValues(groups, group => group.en) },
    },
    initAsync: false,
    showSupportNotice: false,
    // React shows every value as text.
    interpolation: { escapeValue: false },
  });
}

export const useLanguage = (): Language => useTranslation().i18n.language as Language;
