import { type UserKind, userKinds } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { UserRow } from '../../components/PeopleRows';
import { TabStrip } from '../../components/TabStrip';
import { useListSearch } from '../../hooks/useListSearch';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';

export function UsersScreen() {
  const navigation = useNavigation();
  const { search, ...searching } = useListSearch(
    { icon: UsersIcon, tone: 'neutral', title: t('users.notFound'), text: t('common.otherFilter') },
    t('users.find'),
  );
  const [kind, setKind] = useState<UserKind | ''>('');
  const users = usePages('listUsers', { search, kind: kind || undefined });
  const tabs = [
    { value: '' as const, label: t('common.all') },
    ...userKinds.map((value) => ({
      value,
      label: t(value === 'staff' ? 'home.work' : `records.role.${value}`),
    })),
  ];
  return (
    <ListScreen
      title={t('users.title')}
      action={
        <Inline gap="s">
          <IconButton
            icon={FileUpIcon}
            label={t('users.import.title')}
            onPress={() => navigation.navigate('UserImport')}
          />
          <IconButton
            icon={PlusIcon}
            label={t('users.add')}
            onPress={() => navigation.navigate('UserForm')}
          />
        </Inline>
      }
      below={<TabStrip tabs={tabs} value={kind} onChange={setKind} />}
      pages={users}
      renderItem={(user) => (
        <UserRow user={user} onPress={() => navigation.navigate('User', { id: user.id })} />
      )}
      {...searching}
    />
  );
}
