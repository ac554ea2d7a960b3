import type { Student } from '@pesantren/contract';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePages } from '../../hooks/usePages';
import { useSettled } from '../../hooks/useSettled';
import { t } from '../../locales/translate';
import { dotted } from '../../utils/recordText';
import { Rows } from '../Card';
import { MorePages } from '../Freshness';
import { Stack } from '../Layout';
import { Loaded } from '../Loaded';
import { Placeholder } from '../Placeholder';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Opener } from './Opener';
import { SearchBox } from './TextBox';

/** Finds one of the students that a staff member works with, by part of a name or number. */
export function StudentSearch({ onChoose }: { onChoose: (student: Student) => void }) {
  const [typed, setTyped] = useState('');
  const found = usePages('searchDirectory', { search: useSettled(typed.trim()), limit: 8 });
  return (
    <Stack style={styles.search}>
      <SearchBox label={t('common.findStudent')} value={typed} onChangeText={setTyped} autoFocus />
      <Loaded resource={found}>
        {(students) =>
          students.length ? (
            <Rows>
              {students.map((student) => (
                <Row
                  key={student.id}
                  title={student.name}
                  caption={dotted(student.studentNo, student.class)}
                  onPress={() => onChoose(student)}
                />
              ))}
            </Rows>
          ) : (
            <Placeholder icon={SearchIcon} tone="neutral" title={t('common.noStudentFound')} />
          )
        }
      </Loaded>
      <MorePages pages={found} />
    </Stack>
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

// The sheet keeps its height while the results come and go.
const styles = StyleSheet.create({ search: { minHeight: 600 } });
