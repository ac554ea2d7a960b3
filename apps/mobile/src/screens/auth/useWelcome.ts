import type { OutputOf } from '@pesantren/contract';
import { useEffect, useState } from 'react';
import { api } from '../../services/api';
import { useIsOnline } from '../../stores/connection';
import { keepOfficePhone } from '../../stores/preferences';

const RETRY_MS = 4_000;

/** The school's name and number. Nothing else asks the server before sign-in, so this also notices the signal's return. */
export function useWelcome(): OutputOf<'getWelcome'> | undefined {
  const [welcome, setWelcome] = useState<OutputOf<'getWelcome'>>();
  const isDue = !useIsOnline() || !welcome;

  useEffect(() => {
    if (!isDue) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isWanted = true;
    async function ask() {
      try {
        const answer = await api.getWelcome();
        keepOfficePhone(answer.officePhone);
        setWelcome(answer);
      } catch {
        // The connection bar reports it, and the form works without the school's name.
        if (isWanted) timer = setTimeout(ask, RETRY_MS);
      }
    }
    void ask();
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [isDue]);
  return welcome;
}
