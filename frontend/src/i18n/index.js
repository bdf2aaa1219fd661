import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { pl as selectPolishPlural } from 'make-plural';
import { create } from 'zustand';
import de from './locales/de';
import en from './locales/en';
import pl from './locales/pl';
import tr from './locales/tr';

export const LANGUAGES = {
  de: { name: 'Deutsch', locale: 'de-DE' },
  en: { name: 'English', locale: 'en-GB' },
  tr: { name: 'Türkçe', locale: 'tr-TR' },
  pl: { name: 'Polski', locale: 'pl-PL' },
};

const LANGUAGE_KEY = 'pannio.language';

const i18n = new I18n();
i18n.pluralization.register('pl', createPluralizer({ pluralizer: selectPolishPlural }));
// `store` merges deeply, so each feature's file can add to `errors` and `fieldErrors`.
for (const [language, catalogues] of Object.entries({ de, en, pl, tr })) {
  catalogues.forEach((catalogue) => i18n.store({ [language]: catalogue }));
}

function getDeviceLanguage() {
  return getLocales().find((locale) => locale.languageCode in LANGUAGES)?.languageCode ?? 'en';
}

function buildTranslator(language) {
  return { language, t: (key, options) => i18n.t(key, { ...options, locale: language }) };
}

/** Returns `{ t, language }` and re-renders the component when the language changes. */
export const useTranslation = create(() => buildTranslator(getDeviceLanguage()));

/** `t` for code outside components. */
export function translateKey(key, options) {
  return useTranslation.getState().t(key, options);
}

export function getLanguage() {
  return useTranslation.getState().language;
}

export function getLocale() {
  return LANGUAGES[getLanguage()].locale;
}

export async function setLanguage(language) {
  if (language !== getLanguage()) useTranslation.setState(buildTranslator(language));
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}

export async function restoreLanguage() {
  const language = await AsyncStorage.getItem(LANGUAGE_KEY);
  if (language) useTranslation.setState(buildTranslator(language));
}
