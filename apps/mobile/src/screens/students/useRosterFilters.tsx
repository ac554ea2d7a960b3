import {
  type Group,
  groupKinds,
  type InputOf,
  type StudentStatus,
  termIn,
  termOf,
  termParts,
  yearOfTerm,
} from '@pesantren/contract';
import { useState } from 'react';
import { Select } from '../../components/inputs/Select';
import { Grid } from '../../components/Layout';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';

const YEARS_OFFERED = 6;

/** A picker for each kind of group in use and, for leavers, one for the year in which they left. */
export function useRosterFilters(status: StudentStatus | '') {
  const thisYear = yearOfTerm(termOf(schoolToday(), useMe().school));
  const [names, setNames] = useState<Partial<Record<Group['kind'], string>>>({});
  const [year, setYear] = useState(0);
  const showsLeavers = status === 'graduated' || status === 'withdrawn';
  const leftIn = (showsLeavers && year) || undefined;
  const groups = usePages('listGroups', leftIn ? { term: termIn(leftIn, 2) } : {}).data ?? [];
  const kinds = groupKinds.filter((kind) => names[kind] || groups.some((group) => group.kind === kind));
  const filter: InputOf<'searchDirectory'> = {
    ...Object.fromEntries(Object.entries(names).filter(([, name]) => name)),
    status: status || undefined,
    leftIn,
  };

  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => ({
    value: thisYear - back,
    label: termParts(termIn(thisYear - back, 1)).year,
  }));
  const pickers = (
    <Grid>
      {showsLeavers && (
        <Select
          label={t('students.roster.leftIn')}
          choices={[{ value: 0, label: t('students.roster.allYears') }, ...years]}
          value={year}
          onChange={setYear}
        />
      )}
      {kinds.map((kind) => {
        const offered = new Set([
          ...groups.flatMap((group) => (group.kind === kind ? group.name : [])),
          names[kind] ?? '',
        ]);
        offered.delete('');
        return (
          <Select
            key={kind}
            label={t(`records.groupKind.${kind}`)}
            choices={[
              { value: '', label: t(`students.allGroups.${kind}`) },
              ...[...offered].map((name) => ({ value: name, label: name })),
            ]}
            value={names[kind] ?? ''}
            onChange={(name) => setNames({ ...names, [kind]: name })}
          />
        );
      })}
    </Grid>
  );
  return { filter, isFiltered: Object.values(filter).some(Boolean), pickers };
}
