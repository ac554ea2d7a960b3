import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Rows } from '../../components/Card';
import { MorePages } from '../../components/Freshness';
import { Chips } from '../../components/inputs/Chips';
import { StudentSearch } from '../../components/inputs/StudentSearch';
import { SearchBox } from '../../components/inputs/TextBox';
import { Stack } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Placeholder } from '../../components/Placeholder';
import { Sheet } from '../../components/Sheet';
import { usePages } from '../../hooks/usePages';
import { useSettled } from '../../hooks/useSettled';
import { t } from '../../locales/translate';
import { UserRow } from './UsersScreen';
import { nameOfUser } from './words';

interface Named {
  id: string;
  name: string;
}

export interface AuditFilter {
  student?: Named;
  user?: Named;
  /** Whether the user acted, or was acted on. */
  side: 'actorId' | 'userId';
}

function UserSearch({ onChoose }: { onChoose: (user: Named) => void }) {
  const [typed, setTyped] = useState('');
  const found = usePages('listUsers', { search: useSettled(typed.trim()), limit: 8 });
  return (
    <Stack style={styles.search}>
      <SearchBox label={t('admin.users.find')} value={typed} onChangeText={setTyped} autoFocus />
      <Loaded resource={found}>
        {(users) =>
          users.length ? (
            <Rows>
              {users.map((user) => (
                <UserRow key={user.id} user={user} onPress={() => onChoose(user)} />
              ))}
            </Rows>
          ) : (
            <Placeholder icon={SearchIcon} tone="neutral" title={t('admin.users.notFound')} />
          )
        }
      </Loaded>
      <MorePages pages={found} />
    </Stack>
  );
}

export function AuditFilters({
  filter,
  onChange,
}: {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}) {
  const [choosing, setChoosing] = useState<'student' | 'user'>();
  const kinds = ['student', 'user'] as const;
  const Search = choosing === 'student' ? StudentSearch : UserSearch;
  return (
    <>
      <Chips
        label={t('audit.filter')}
        choices={kinds.map((value) => {
          const chosen = filter[value];
          return { value, label: chosen ? `${nameOfUser(chosen)}  ×` : t(`audit.choose.${value}`) };
        })}
        value={kinds.filter((kind) => filter[kind])}
        onPress={(kind) => (filter[kind] ? onChange({ ...filter, [kind]: undefined }) : setChoosing(kind))}
      />
      {filter.user && (
        <Chips
          label={t('audit.user')}
          choices={(['actorId', 'userId'] as const).map((value) => ({
            value,
            label: t(`audit.side.${value}`),
          }))}
          value={filter.side}
          onPress={(side) => onChange({ ...filter, side })}
        />
      )}
      {choosing && (
        <Sheet title={t(`audit.choose.${choosing}`)} onClose={() => setChoosing(undefined)}>
          <Search
            onChoose={(chosen) => {
              setChoosing(undefined);
              onChange({ ...filter, [choosing]: chosen });
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { minHeight: 420 } });
