import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Rows } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { usePrayerPlace } from '../../../stores/worship';
import { joinWithDots } from '../../../utils/recordText';
import { followDevice } from './followDevice';
import { placeText, scheduleIcons, usePrayerClock } from './usePrayerClock';

export function NextPrayerCard() {
  const { navigate } = useNavigation();
  const { place, next, nextText, waitText } = usePrayerClock();
  // Once per prayer keeps up with a traveller. The permission is asked for where its purpose is plain.
  useEffect(() => {
    if (!usePrayerPlace.getState().isPicked) void followDevice({ mayAsk: false });
  }, [next.prayer, next.date]);
  return (
    <Rows>
      <Row
        icon={scheduleIcons[next.prayer]}
        title={nextText}
        caption={joinWithDots(waitText, placeText(place))}
        onPress={() => navigate('PrayerSchedule')}
      />
    </Rows>
  );
}
