import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { LeaveRow } from './LeaveRow';

export function LeavesScreen() {
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('permits.leave.title')}
      pages={usePages('listLeaves', {})}
      empty={{ icon: UsersIcon, title: t('permits.leave.none'), text: t('permits.leave.noneText') }}
      renderItem={(leave) => <LeaveRow leave={leave} />}
      footer={
        <Button
          icon={PlusIcon}
          label={t('permits.leave.add')}
          onPress={() => navigation.navigate('LeaveForm')}
        />
      }
    />
  );
}
