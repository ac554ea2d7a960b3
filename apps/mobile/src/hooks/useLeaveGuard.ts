import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../locales/translate';
import { askToConfirm } from '../stores/overlays';

export const askToDiscard = () =>
  askToConfirm({
    title: t('common.discardQuestion'),
    text: t('common.discardEffect'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });

/** Asks before the screen is left while it holds something unsaved. Call the result once it is saved. */
export function useLeaveGuard(hasUnsaved: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (isReleased.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}
