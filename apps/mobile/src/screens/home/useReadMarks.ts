import type { Notice } from '@pesantren/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { backgroundApi } from '../../services/api';
import { useIsOnline } from '../../stores/connection';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/**
 * Marks notices as read as soon as they are on the screen, since the app may be closed right there.
 * Returns whether one was new on this visit, so that it stands out for as long as the list is read.
 */
export function useReadMarks(notices: Notice[] | undefined): (notice: Notice) => boolean {
  const unread = notices?.filter(({ readAt }) => !readAt) ?? [];
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  if (unread.some(({ id }) => !newIds.has(id)))
    setNewIds(new Set([...newIds, ...unread.map(({ id }) => id)]));

  // One that arrives while the phone is in a pocket must stay unread, or no text message would follow it.
  const isInFront = useSyncExternalStore(watchAppState, isInForeground);
  const isFocused = useIsFocused();
  const isDue = useIsOnline() && isInFront && isFocused;
  const { id: newestId, createdAt: through } = unread[0] ?? {};
  useEffect(() => {
    if (isDue && through) backgroundApi.markNoticesRead({ through }).catch(() => {});
  }, [isDue, newestId, through]);

  return ({ id }) => newIds.has(id);
}
