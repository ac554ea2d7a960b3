import { useNavigation } from '@react-navigation/native';
import HandHeartIcon from 'lucide-react-native/icons/hand-heart';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { ListScreen } from '../../components/ListScreen';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { ProgramCard } from './ProgramCard';

export function DonationProgramsScreen() {
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('donations.programs')}
      pages={usePages('listDonationPrograms', {})}
      empty={{ icon: HandHeartIcon, title: t('donations.empty'), text: t('donations.addHint') }}
      footer={
        <Button
          icon={PlusIcon}
          label={t('donations.add')}
          onPress={() => navigation.navigate('DonationProgramForm')}
        />
      }
      hasCards
      renderItem={(program) => (
        <ProgramCard program={program} onPress={() => navigation.navigate('Donors', { id: program.id })} />
      )}
    />
  );
}
