import type { PlannedStudent } from '@pesantren/contract';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { ListScreen } from '../../components/ListScreen';
import { usePages } from '../../hooks/usePages';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { PlannedStudentRow, PlannedStudentSheet } from './PlannedStudentRow';

export function YearEndClassScreen({ groupId, name }: { groupId: string; name: string }) {
  const { data: plan } = useResource('getYearEnd', {});
  const [chosen, setChosen] = useState<PlannedStudent>();
  return (
    <>
      <ListScreen
        title={name}
        subtitle={t('yearEnd.students')}
        pages={usePages('listYearEndStudents', { groupId })}
        renderItem={(student) =>
          plan && <PlannedStudentRow plan={plan} student={student} onPress={() => setChosen(student)} />
        }
        empty={{ icon: UsersIcon, tone: 'neutral', title: t('groups.empty') }}
      />
      {plan && chosen && (
        <PlannedStudentSheet plan={plan} student={chosen} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
