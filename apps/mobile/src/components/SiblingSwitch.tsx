import CheckIcon from 'lucide-react-native/icons/check';
import ChevronsUpDownIcon from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useMe } from '../hooks/useMe';
import { t } from '../locales/translate';
import { colors } from '../theme';
import { joinWithDots } from '../utils/recordText';
import { Rows } from './Card';
import { IconButton } from './IconButton';
import { OwnPortrait } from './Portrait';
import { Row } from './Row';
import { Sheet } from './Sheet';

export function SiblingSwitch({
  currentId,
  onSwitch,
}: {
  currentId: string;
  onSwitch: (studentId: string) => void;
}) {
  const { students } = useMe();
  const [isOpen, setOpen] = useState(false);
  if (students.length < 2) return null;
  return (
    <>
      <IconButton
        look="plain"
        icon={ChevronsUpDownIcon}
        label={t('profile.switchStudent')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('profile.switchStudent')} onClose={() => setOpen(false)}>
          <Rows>
            {students.map((student) => (
              <Row
                key={student.id}
                leading={<OwnPortrait student={student} />}
                title={student.name}
                caption={joinWithDots(student.studentNo, student.class)}
                trailing={student.id === currentId && <CheckIcon size={20} color={colors.accentInk} />}
                onPress={() => {
                  setOpen(false);
                  onSwitch(student.id);
                }}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
