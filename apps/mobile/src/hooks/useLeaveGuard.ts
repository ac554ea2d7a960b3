import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../locales/translate';
import { askToConfirm } from '../stores/overlays';

/** Asks before the screen is left while it holds something unsaved. Call the result once it is saved. */
export function useLeaveGuard(hasUnsaved: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsaved, async ({ data }) => {
    const question = {
      title: t('common.discardQuestion'),
      text: t('common.discardEffect'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (isReleased.current || (await askToConfirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}
