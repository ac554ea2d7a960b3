import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { t } from '../locales/translate';
import { hasUnconfirmedSince } from '../services/unconfirmed';
import { askToConfirm } from '../stores/overlays';

/** The question before typed text is thrown away. It never calls unsaved what may have reached the server. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const [openedAtMs] = useState(() => performance.now());
  return () =>
    askToConfirm({
      title: t('common.discardQuestion'),
      text: t(hasUnconfirmedSince(openedAtMs) ? 'common.discardUnconfirmed' : 'common.discardEffect'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
}

/** Asks before the screen is left while it holds something unsaved. Call the result once it is saved. */
export function useLeaveGuard(hasUnsaved: boolean): () => void {
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (isReleased.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}
