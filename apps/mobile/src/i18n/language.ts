import { LANGUAGES, type Language, type LanguageChoice } from '@haabaan/core/vocabulary';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { preferences } from '@/storage';

const KEY = 'language';
const known = (code?: string | null): Language | undefined => LANGUAGES.find((language) => language === code);

function resolve(choice: LanguageChoice): { choice: LanguageChoice; language: Language } {
  const wanted = [choice, ...getLocales().map((locale) => locale.languageCode)];
  return { choice, language: wanted.map(known).find(Boolean) ?? 'en' };
}

const useLanguageState = create(() => resolve(known(preferences.getString(KEY)) ?? 'system'));

// Android changes its language without restarting the app.
AppState.addEventListener('change', () => useLanguageState.setState(({ choice }) => resolve(choice)));

export function chooseLanguage(choice: LanguageChoice): void {
  useLanguageState.setState(resolve(choice));
  preferences.set(KEY, choice);
}

export const useLanguage = (): Language => useLanguageState((state) => state.language);
export const useLanguageChoice = (): LanguageChoice => useLanguageState((state) => state.choice);
export const currentLanguage = (): Language => useLanguageState.getState().language;
export const currentLanguageChoice = (): LanguageChoice => useLanguageState.getState().choice;
