import type { Language } from '@pesantren/contract';
import { useEffect } from 'react';
import { backgroundApi } from '../services/api';
import { useConnection } from '../stores/connection';
import { usePreferences } from '../stores/preferences';

/** Tells the server the phone's language, for the checkout page. It may be chosen before sign-in, or offline. */
export function useSharedLanguage(onServer: Language | undefined): void {
  const language = usePreferences((preferences) => preferences.language);
  const isDue = useConnection(({ isOnline }) => isOnline && (onServer ?? language) !== language);
  useEffect(() => {
    if (isDue) backgroundApi.updateMe({ language }).catch(() => {});
  }, [isDue, language]);
}
