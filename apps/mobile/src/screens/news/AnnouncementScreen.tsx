import type { Announcement } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Grid, Stack } from '../../components/Layout';
import { RemovedScreen } from '../../components/RemovedScreen';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsAdmin } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { codeOf } from '../../services/callError';
import { joinWithDots } from '../../utils/recordText';
import { inlineMomentText, momentText, weekdayDateText } from '../../utils/timeText';
import { useAnnouncement } from './feed';

function EditorsButtons({ item }: { item: Announcement }) {
  const navigation = useNavigation();
  return (
    <Grid>
      <DestructiveButton
        label={t('news.withdraw')}
        question={t('news.withdrawQuestion')}
        effect={t('news.withdrawEffect')}
        act={() => api.withdrawAnnouncement({ id: item.id }).then(() => navigation.goBack())}
        doneText={t('news.withdrawn')}
      />
      <Button
        kind="outline"
        isSmall
        icon={PencilIcon}
        label={t('common.edit')}
        onPress={() => navigation.navigate('WriteAnnouncement', { item })}
      />
    </Grid>
  );
}

export function AnnouncementScreen({ id }: { id: string }) {
  const announcement = useAnnouncement(id);
  const mayEdit = useIsAdmin();
  if (codeOf(announcement.error) === 'not_found')
    return <RemovedScreen title={t('news.tab')} text={t('news.gone')} />;
  return (
    <LoadedScreen title={t(`news.type.${announcement.data?.type ?? 'news'}`)} resource={announcement}>
      {(item) => (
        <>
          <Card>
            <Stack gap="xs">
              <Text role="heading" aria-level={2} variant="title">
                {item.title}
              </Text>
              <Text variant="caption">
                {joinWithDots(
                  momentText(item.publishedAt),
                  item.editedAt && t('news.edited', { when: inlineMomentText(item.editedAt) }),
                )}
              </Text>
            </Stack>
            {item.eventDate && <Callout icon={CalendarDaysIcon} title={weekdayDateText(item.eventDate)} />}
            <Text selectable>{item.body}</Text>
          </Card>
          {mayEdit && <EditorsButtons item={item} />}
        </>
      )}
    </LoadedScreen>
  );
}
