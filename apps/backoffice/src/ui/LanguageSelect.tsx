import { type Language, LANGUAGES } from '@conference/domain/languages';
import { NativeSelect } from '@mantine/core';
import { Languages } from 'lucide-react';
import type { ReactElement } from 'react';
import { chosenLanguage, useLanguage, useMessages } from '../data/language';
import { messages } from './messages';

const OWN_NAMES: Record<Language, string> = { en: 'English', es: 'Español', ca: 'Català' };

export function LanguageSelect(): ReactElement {
  const t = useMessages(messages);
  return (
    <NativeSelect
      aria-label={t('language')}
      leftSection={<Languages size={18} />}
      leftSectionPointerEvents="none"
      value={useLanguage()}
      onChange={({ currentTarget }) => chosenLanguage.set(currentTarget.value)}
    >
      {LANGUAGES.map((language) => (
        <option key={language} value={language} lang={language}>
          {OWN_NAMES[language]}
        </option>
      ))}
    </NativeSelect>
  );
}
