import { currentLanguage, t } from '../../locales/translate';
import { usePreferences } from '../../stores/preferences';
import { Chips } from './Chips';

const choices = [
  { value: 'id', label: 'Bahasa Indonesia' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChips() {
  return (
    <Chips
      label={t('auth.language')}
      choices={choices}
      value={currentLanguage()}
      onPress={(language) => usePreferences.setState({ language, accountLanguage: null })}
    />
  );
}
