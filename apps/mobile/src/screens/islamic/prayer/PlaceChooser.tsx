import { citiesIn, type City, provinces, searchCities } from '@pesantren/islamic';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useCallback, useEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card, Rows } from '../../../components/Card';
import { Labelled } from '../../../components/form/Labelled';
import { Select } from '../../../components/inputs/Select';
import { SearchBox } from '../../../components/inputs/TextBox';
import { Stack } from '../../../components/Layout';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import type { NoPosition } from '../../../services/location';
import { usePrayerPlace } from '../../../stores/worship';
import { CityRow } from './CityRow';
import { followDevice } from './followDevice';
import { placeText, usePlace } from './usePrayerClock';

const SLOW_FIX_MS = 4_000;
const MATCHES_SHOWN = 6;

const asChoice = (name: string) => ({ value: name, label: name });

const pick = (place?: City) => void usePrayerPlace.setState({ place, isPicked: true });

function CitySelects() {
  const { place } = usePrayerPlace();
  const [province, setProvince] = useState(place?.province);
  const inProvince = citiesIn(province ?? '');
  return (
    <>
      <Labelled label={t('islamic.place.province')}>
        <Select
          label={t('islamic.place.province')}
          choices={provinces.map(asChoice)}
          value={province}
          onChange={setProvince}
        />
      </Labelled>
      <Labelled label={t('islamic.place.city')}>
        <Select
          label={t('islamic.place.city')}
          choices={inProvince.map(({ name }) => asChoice(name))}
          value={place?.province === province ? place?.name : undefined}
          onChange={(name) => pick(inProvince.find((city) => city.name === name))}
        />
      </Labelled>
    </>
  );
}

function CityMatches({ typed, onPick }: { typed: string; onPick: (city: City) => void }) {
  const found = searchCities(typed);
  return (
    <Stack gap="none">
      {found.slice(0, MATCHES_SHOWN).map((city) => (
        <CityRow key={`${city.province} ${city.name}`} city={city} onPress={() => onPick(city)} />
      ))}
      {!found.length && <Text variant="caption">{t('islamic.place.noMatch')}</Text>}
      {found.length > MATCHES_SHOWN && <Text variant="caption">{t('islamic.place.moreMatches')}</Text>}
    </Stack>
  );
}

function CityPicker({ onFound }: { onFound: () => void }) {
  const [typed, setTyped] = useState('');
  function pickMatch(city: City) {
    pick(city);
    onFound();
  }
  return (
    <>
      <SearchBox label={t('islamic.town.search')} value={typed} onChangeText={setTyped} />
      {typed.trim() ? <CityMatches typed={typed} onPick={pickMatch} /> : <CitySelects />}
    </>
  );
}

/** Names the place in use. At a first visit it asks for the location, and offers the cities if that is refused or slow. */
export function PlaceChooser() {
  const place = usePlace();
  const { place: own, isPicked } = usePrayerPlace();
  const [isOpen, setOpen] = useState(false);
  const [status, setStatus] = useState<NoPosition | 'locating'>();

  const locate = useCallback(async () => {
    setStatus('locating');
    const slow = setTimeout(() => setOpen(true), SLOW_FIX_MS);
    const failure = await followDevice({ mayAsk: true });
    clearTimeout(slow);
    setStatus(failure);
    setOpen(Boolean(failure));
  }, []);
  useEffect(() => {
    if (!usePrayerPlace.getState().place) void locate();
  }, [locate]);

  if (!isOpen) {
    const origin = own ? (isPicked ? 'picked' : 'located') : place ? 'schools' : 'noneHint';
    return (
      <Rows>
        <Row
          icon={MapPinIcon}
          title={place ? placeText(place) : t('islamic.place.none')}
          caption={t(`islamic.place.${status === 'locating' && !own ? status : origin}`)}
          onPress={() => setOpen(true)}
        />
      </Rows>
    );
  }
  return (
    <Card>
      {status && (
        <Callout tone="waiting" title={t(`islamic.place.${status}`)} text={t('islamic.place.pickInstead')} />
      )}
      <CityPicker onFound={() => setOpen(false)} />
      {status !== 'locating' && (
        <Button
          kind="outline"
          isSmall
          icon={LocateFixedIcon}
          label={t('islamic.place.useMine')}
          onPress={locate}
        />
      )}
      {own && <Button isSmall label={t('common.done')} onPress={() => setOpen(false)} />}
    </Card>
  );
}
