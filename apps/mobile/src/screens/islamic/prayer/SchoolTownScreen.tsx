import { type City, findCity, searchCities } from '@pesantren/islamic';
import { useNavigation } from '@react-navigation/native';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import SearchIcon from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { Pill } from '../../../components/Badges';
import { SearchBox } from '../../../components/inputs/TextBox';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { showToast } from '../../../stores/overlays';
import { joinWithDots } from '../../../utils/recordText';
import { CityRow } from './CityRow';

export function SchoolTownRow() {
  const { navigate } = useNavigation();
  const town = useResource('getSchoolTown', {}).data?.town;
  return (
    <Row
      icon={MapPinIcon}
      title={t(town === null ? 'islamic.town.pick' : 'islamic.town.title')}
      caption={town ? joinWithDots(town.name, town.province) : t('islamic.town.purpose')}
      onPress={() => navigate('SchoolTown')}
    />
  );
}

export function SchoolTownScreen() {
  const { goBack } = useNavigation();
  const stored = useResource('getSchoolTown', {});
  const picked = stored.data?.town && findCity(stored.data.town);
  const [typed, setTyped] = useState('');
  const found = useMemo(() => searchCities(typed), [typed]);
  const picking = useAction(({ name, province }: City) => api.setSchoolTown({ name, province }));

  async function pick(city: City) {
    if (!(await picking.run(city))) return;
    showToast(t('islamic.town.saved', { town: city.name }));
    goBack();
  }

  return (
    <ListScreen
      title={t('islamic.town.title')}
      subtitle={picked ? joinWithDots(picked.name, picked.province) : undefined}
      header={
        <>
          <Text variant="caption">{t('islamic.town.purpose')}</Text>
          <SearchBox label={t('islamic.town.search')} value={typed} onChangeText={setTyped} />
        </>
      }
      pages={{ ...stored, data: stored.data && found }}
      renderItem={(city) => (
        <CityRow
          city={city}
          trailing={city === picked ? <Pill label={t('islamic.town.picked')} /> : undefined}
          onPress={() => pick(city)}
        />
      )}
      empty={{
        icon: SearchIcon,
        tone: 'neutral',
        title: t('common.noMatch'),
        text: t('islamic.town.searchHint'),
      }}
    />
  );
}
