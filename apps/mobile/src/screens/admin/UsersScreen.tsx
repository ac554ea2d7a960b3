import { type ListedUser, type UserKind, userKinds } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Monogram } from '../../components/Badges';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { TabStrip } from '../../components/TabStrip';
import { useListSearch } from '../../hooks/useListSearch';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { dotted, phoneText } from '../../utils/recordText';
import { nameOfUser, rolesText } from './words';

export function UserRow({ user, onPress }: { user: ListedUser; onPress: () => void }) {
  return (
    <Row
      leading={<Monogram name={user.name || '?'} />}
      title={nameOfUser(user)}
      caption={dotted(phoneText(user.phone), rolesText(user.roles))}
      onPress={onPress}
    />
  );
}

export function UsersScreen() {
  const navigation = useNavigation();
  const { search, ...searching } = useListSearch(
    { icon: UsersIcon, tone: 'neutral', title: t('admin.users.notFound'), text: t('admin.otherFilter') },
    t('admin.users.find'),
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
      title={t('admin.users.title')}
      action={
        <IconButton
          icon={PlusIcon}
          label={t('admin.users.add')}
          onPress={() => navigation.navigate('UserForm')}
        />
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
