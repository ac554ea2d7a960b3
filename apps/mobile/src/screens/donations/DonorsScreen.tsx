import { formatRupiah } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import HeartIcon from 'lucide-react-native/icons/heart';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { usePages } from '../../hooks/usePages';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { momentText } from '../../utils/timeText';
import { ProgramCard } from './ProgramCard';

export function DonorsScreen({ id }: { id: string }) {
  const navigation = useNavigation();
  const program = useResource('getDonationProgram', { id }).data;
  return (
    <ListScreen
      title={t('donations.donors')}
      action={
        program && (
          <IconButton
            icon={PencilIcon}
            label={t('donations.edit')}
            onPress={() => navigation.navigate('DonationProgramForm', { program })}
          />
        )
      }
      header={program && <ProgramCard program={program} />}
      pages={usePages('listDonors', { id })}
      empty={{ icon: HeartIcon, title: t('donations.noDonors'), text: t('donations.noDonorsHint') }}
      renderItem={({ name, amount, paidAt }) => (
        <Row
          title={name || t('donations.erasedDonor')}
          caption={momentText(paidAt)}
          trailing={<Text variant="strong">{formatRupiah(amount)}</Text>}
        />
      )}
    />
  );
}
