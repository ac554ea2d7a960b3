import type { Language } from '@pesantren/contract';
import { currentLanguage, t } from '../../locales/translate';
import { usePreferences } from '../../stores/preferences';
import { Chips } from './Chips';

const choices = [
  { value: 'id', label: 'Bahasa Indonesia' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChips({ onChange }: { onChange?: (language: Language) => void }) {
  return (
    <Chips
      label={t('auth.language')}
      choices={choices}
      value={currentLanguage()}
      onPress={(language) => {
        void usePreferences.setState({ language });
        onChange?.(language);
      }}
    />
  );
}
