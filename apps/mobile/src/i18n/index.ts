import './plural-rules';
import { LANGUAGES, type Language } from '@earthworks/shared';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';
import { readPreference, writePreference } from '@/storage/preferences';
import { texts } from './texts';

const PREFERENCE_KEY = 'language';

const asLanguage = (code: string | null): Language | undefined =>
  LANGUAGES.find((language) => language === code);

function deviceLanguage(): Language {
  return (
    getLocales()
      .map(({ languageCode }) => asLanguage(languageCode))
      .find(Boolean) ?? 'en'
  );
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: texts.en }, fi: { translation: texts.fi } },
  lng: deviceLanguage(),
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

/** Null while the app follows the device. */
export const useChosenLanguage = create<{ language: Language | null }>(() => ({ language: null }));

async function applyLanguage(language: Language | null): Promise<void> {
  useChosenLanguage.setState({ language });
  await i18next.changeLanguage(language ?? deviceLanguage());
}

export async function restoreLanguage(): Promise<void> {
  await applyLanguage(asLanguage(await readPreference(PREFERENCE_KEY)) ?? null);
}

export async function chooseLanguage(language: Language | null): Promise<void> {
  await applyLanguage(language);
  await writePreference(PREFERENCE_KEY, language);
}
