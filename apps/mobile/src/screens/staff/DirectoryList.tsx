import type { Student } from '@pesantren/contract';
import { Monogram } from '../../components/Badges';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { useListSearch } from '../../hooks/useListSearch';
import { useNoStudents } from '../../hooks/useNoStudents';
import { usePages } from '../../hooks/usePages';
import { joinWithDots } from '../../utils/recordText';

/** A screen of the students that a staff member works with, to search and choose from. */
export function DirectoryList({ title, onChoose }: { title: string; onChoose: (student: Student) => void }) {
  const { search, ...searching } = useListSearch(useNoStudents());
  return (
    <ListScreen
      {...searching}
      title={title}
      pages={usePages('searchDirectory', { search })}
      renderItem={(student) => (
        <Row
          leading={<Monogram name={student.name} />}
          title={student.name}
          caption={joinWithDots(student.studentNo, student.class)}
          onPress={() => onChoose(student)}
        />
      )}
    />
  );
}
