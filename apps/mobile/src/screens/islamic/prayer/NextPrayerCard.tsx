import { useNavigation } from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';
import { Rows } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useIsAdmin } from '../../../hooks/useMe';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { usePrayerPlace } from '../../../stores/worship';
import { followDevice } from './followDevice';
import { SchoolTownRow } from './SchoolTownScreen';
import { scheduleIcons, usePrayerClock } from './usePrayerClock';

export function NextPrayerCard() {
  const { navigate } = useNavigation();
  const clock = usePrayerClock();
  const isAdmin = useIsAdmin();
  const town = useResource('getSchoolTown', isAdmin ? {} : null).data?.town;
  // Once per prayer keeps up with a traveller. The permission is asked for where its purpose is plain.
  useEffect(() => {
    if (!usePrayerPlace.getState().isPicked) void followDevice({ mayAsk: false });
  }, [clock?.next.prayer, clock?.next.date]);
  return (
    <Rows>
      <Row
        icon={clock ? scheduleIcons[clock.next.prayer] : ClockIcon}
        title={clock?.nextText ?? t('islamic.prayer.title')}
        caption={clock?.waitText ?? t('islamic.place.noneHint')}
        onPress={() => navigate('PrayerSchedule')}
      />
      {isAdmin && town === null && <SchoolTownRow />}
    </Rows>
  );
}
