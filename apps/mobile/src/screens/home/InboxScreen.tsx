import BellIcon from 'lucide-react-native/icons/bell';
import { Pill } from '../../components/Badges';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { noticeTitle, useNoticeOpener } from '../../hooks/useNotices';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';
import { useReadMarks } from './useReadMarks';

export function InboxScreen() {
  const notices = usePages('listNotices', {});
  const open = useNoticeOpener();
  const isNew = useReadMarks(notices.data);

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
          trailing={isNew(notice) && <Pill tone="waiting" label={t('home.unread')} />}
          onPress={() => open(notice)}
        />
      )}
    />
  );
}
