import BellIcon from 'lucide-react-native/icons/bell';
import { useEffect, useRef } from 'react';
import { Pill } from '../../components/Badges';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { noticeTitle, useNoticeOpener } from '../../hooks/useNotices';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';

export function InboxScreen() {
  const notices = usePages('listNotices', {});
  const open = useNoticeOpener();

  // They are marked on leaving, so that the new ones stand out for as long as the list is read.
  const newestUnread = useRef<string>(undefined);
  useEffect(() => {
    newestUnread.current = notices.data?.find(({ readAt }) => !readAt)?.createdAt;
  }, [notices.data]);
  useEffect(
    () => () => {
      // Without signal they simply stay new.
      if (newestUnread.current) api.markNoticesRead({ through: newestUnread.current }).catch(() => {});
    },
    [],
  );

  return (
    <ListScreen
      title={t('home.inbox')}
      pages={notices}
      empty={{ icon: BellIcon, title: t('home.noNotices'), text: t('home.noNoticesText') }}
      renderItem={(notice) => (
        <Row
          icon={BellIcon}
          tone={
            [
              'permit_overdue',
              'permit_late',
              'left_without_permit',
              'clinic_referred',
              'clinic_sent_home',
              'absence_marked',
              'absence_standing',
              'payment_failed',
            ].includes(notice.kind)
              ? 'bad'
              : 'good'
          }
          title={noticeTitle(notice)}
          caption={`${joinWithDots(notice.studentName, notice.subject)}\n${momentText(notice.createdAt)}`.trim()}
          trailing={!notice.readAt && <Pill tone="waiting" label={t('home.unread')} />}
          onPress={() => open(notice)}
        />
      )}
    />
  );
}
