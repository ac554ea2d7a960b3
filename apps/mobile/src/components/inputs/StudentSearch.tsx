import type { Student } from '@pesantren/contract';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Finder } from './Finder';
import { Opener } from './Opener';

/** Finds one of the students that a staff member works with, by part of a name or number. */
export function StudentSearch({ onChoose }: { onChoose: (student: Student) => void }) {
  return (
    <Finder
      list="searchDirectory"
      label={t('common.findStudent')}
      nothingFound={t('common.noStudentFound')}
      renderItem={(student) => (
        <Row
          key={student.id}
          title={student.name}
          caption={joinWithDots(student.studentNo, student.class)}
          onPress={() => onChoose(student)}
        />
      )}
    />
  );
}

interface Props {
  label?: string;
  chosenName?: string;
  onChoose: (student: Student) => void;
}

/** A field that opens the search in a sheet. */
export function StudentChooser({ label = t('common.student'), chosenName, onChoose }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Opener label={label} text={chosenName} icon={SearchIcon} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <StudentSearch
            onChoose={(student) => {
              setOpen(false);
              onChoose(student);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
