import { distanceKm, KAABA, type Place, qiblaBearing, turnBetween } from '@pesantren/islamic';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { type CompassReading, watchCompass } from '../../../services/compass';
import { joinWithDots, numberText } from '../../../utils/recordText';
import { PlaceChooser } from './PlaceChooser';
import { QiblaDial } from './QiblaDial';
import { placeText, usePlace } from './usePrayerClock';

/** A phone's compass is no better than this. */
const ALIGNED_DEGREES = 4;

function guidanceText(turn: number): string {
  if (Math.abs(turn) <= ALIGNED_DEGREES) return t('islamic.qibla.aligned');
  return t(turn > 0 ? 'islamic.qibla.turnRight' : 'islamic.qibla.turnLeft', {
    degrees: Math.round(Math.abs(turn)),
  });
}

function QiblaFinder({ place }: { place: Place }) {
  const [reading, setReading] = useState<CompassReading>();
  useFocusEffect(useCallback(() => watchCompass(place, setReading), [place]));
  const bearing = qiblaBearing(place);
  return (
    <>
      <Card style={styles.card}>
        <Stack gap="none">
          <Text variant="display" isCentred>{`${numberText(Number(bearing.toFixed(1)))}°`}</Text>
          <Text variant="caption" isCentred>
            {joinWithDots(placeText(place), t('islamic.qibla.fromNorth'))}
          </Text>
        </Stack>
        {!reading && (
          <Text variant="caption" isCentred>
            {t('islamic.qibla.noSensor')}
          </Text>
        )}
        <QiblaDial bearing={bearing} heading={reading?.heading ?? 0} />
        {reading && (
          <Text variant="subtitle" color="accentInk" isCentred>
            {guidanceText(turnBetween(reading.heading, bearing))}
          </Text>
        )}
        <Text variant="caption" isCentred>
          {t('islamic.qibla.distance', { km: numberText(Math.round(distanceKm(place, KAABA))) })}
        </Text>
      </Card>
      {reading?.isDisturbed ? (
        <Callout tone="waiting" text={t('islamic.qibla.disturbed')} />
      ) : (
        reading && <Callout tone="info" text={t('islamic.qibla.holdLevel')} />
      )}
    </>
  );
}

export function QiblaScreen() {
  const place = usePlace();
  return (
    <Screen title={t('islamic.qibla.title')}>
      <PlaceChooser />
      {place && <QiblaFinder place={place} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
