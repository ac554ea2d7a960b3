import type { Student } from '@pesantren/contract';
import { useState } from 'react';
import { Monogram } from '../../components/Badges';
import { FamilySheet } from '../../components/CallFamily';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { useListSearch } from '../../hooks/useListSearch';
import { useNoStudents } from '../../hooks/useNoStudents';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';

/** The desks' way to the family of a student who has no case or permit. */
export function CallFamilyScreen() {
  const { search, ...searching } = useListSearch(useNoStudents());
  const [chosen, setChosen] = useState<Student>();
  return (
    <>
      <ListScreen
        {...searching}
        title={t('people.callFamily')}
        pages={usePages('searchDirectory', { search })}
        renderItem={(student) => (
          <Row
            leading={<Monogram name={student.name} />}
            title={student.name}
            caption={joinWithDots(student.studentNo, student.class)}
            onPress={() => setChosen(student)}
          />
        )}
      />
      {chosen && (
        <FamilySheet studentId={chosen.id} studentName={chosen.name} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
