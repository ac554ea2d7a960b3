import type { Notice } from '@pesantren/contract';
import { useLinkTo } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { t } from '../locales/translate';
import { notifier } from '../services/notifier';
import { showToast } from '../stores/overlays';
import { usePreferences } from '../stores/preferences';
import { joinWithDots } from '../utils/recordText';

export const noticeTitle = ({ kind }: Notice): string => t(`home.notice.${kind}`);

/** Returns the function that opens what a notice is about. */
export function useNoticeOpener() {
  const linkTo = useLinkTo();
  return useCallback(
    ({ path }: Notice) => linkTo(`${Platform.OS === 'web' ? '/app' : ''}/${path}`),
    [linkTo],
  );
}

/** Shows each notice that arrives while the app is open. */
export function useNoticeBanners(): void {
  const open = useNoticeOpener();
  useEffect(() => {
    void notifier.register();
    return notifier.onMessage((notice) => {
      if (usePreferences.getState().showsNotices)
        showToast(joinWithDots(notice.studentName, noticeTitle(notice), notice.subject), {
          onPress: () => open(notice),
        });
    });
  }, [open]);
}
