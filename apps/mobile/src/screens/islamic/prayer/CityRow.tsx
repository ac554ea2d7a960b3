import { type City, otherNamesOf } from '@pesantren/islamic';
import { Row, type RowProps } from '../../../components/Row';
import { joinWithDots } from '../../../utils/recordText';
import { zoneText } from './usePrayerClock';

export function CityRow({ city, ...row }: { city: City } & Pick<RowProps, 'trailing' | 'onPress'>) {
  return (
    <Row
      title={city.name}
      caption={joinWithDots(otherNamesOf(city).join(', '), city.province, zoneText(city))}
      {...row}
    />
  );
}
