import { bestLanguage, type Language } from '@conference/domain/languages';
import type { Messages, Translate } from '@conference/domain/messages';
import { storedValue } from './stored-value';

export const chosenLanguage = storedValue(localStorage, 'language');

export function currentLanguage(): Language {
  return bestLanguage([chosenLanguage.get() ?? '', ...navigator.languages]);
}

export function useLanguage(): Language {
  chosenLanguage.use();
  return currentLanguage();
}

export function useMessages<Key extends string>(messages: Messages<Key>): Translate<Key> {
  return messages(useLanguage());
}
