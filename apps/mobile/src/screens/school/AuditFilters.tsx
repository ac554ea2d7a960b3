import { useState } from 'react';
import { Chips } from '../../components/inputs/Chips';
import { Finder } from '../../components/inputs/Finder';
import { StudentSearch } from '../../components/inputs/StudentSearch';
import { UserRow } from '../../components/PeopleRows';
import { Sheet } from '../../components/Sheet';
import { t } from '../../locales/translate';
import { nameOfUser } from '../../utils/peopleText';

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
  return (
    <Finder
      list="listUsers"
      label={t('users.find')}
      nothingFound={t('users.notFound')}
      renderItem={(user) => <UserRow key={user.id} user={user} onPress={() => onChoose(user)} />}
    />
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
