import { useNavigation } from '@react-navigation/native';
import HandHeartIcon from 'lucide-react-native/icons/hand-heart';
import { ListScreen } from '../../components/ListScreen';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { ProgramCard } from './ProgramCard';

export function DonationsScreen() {
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('donations.title')}
      pages={usePages('listDonations', {})}
      empty={{ icon: HandHeartIcon, title: t('donations.empty'), text: t('donations.emptyHint') }}
      hasCards
      renderItem={(program) => (
        <ProgramCard program={program} onPress={() => navigation.navigate('Donate', { id: program.id })} />
      )}
    />
  );
}
