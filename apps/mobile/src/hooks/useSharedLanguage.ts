import { useEffect } from 'react';
import { backgroundApi } from '../services/api';
import { useIsOnline } from '../stores/connection';
import { usePreferences } from '../stores/preferences';

/** Tells the server a language that was chosen on this phone, which may have been before sign-in, or offline. */
export function useSharedLanguage(): void {
  const language = usePreferences((preferences) => preferences.language);
  const isUnsent = usePreferences(({ accountLanguage }) => accountLanguage !== language);
  const isDue = useIsOnline() && isUnsent;
  useEffect(() => {
    if (!isDue) return;
    backgroundApi.updateMe({ language }).then(
      () => usePreferences.setState({ accountLanguage: language }),
      () => {},
    );
  }, [isDue, language]);
}
