import type { Student } from '@pesantren/contract';
import { type ListedUser } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { t } from '../locales/translate';
import { nameOfUser, rolesText } from '../utils/peopleText';
import { joinWithDots, phoneText } from '../utils/recordText';
import { Monogram, Pill } from './Badges';
import { Row } from './Row';

export function RosterRow({ student }: { student: Student }) {
  const navigation = useNavigation();
  const { id, name, status } = student;
  return (
    <Row
      leading={<Monogram name={name} />}
      title={name}
      caption={joinWithDots(student.studentNo, student.class, student.dorm)}
      trailing={
        status !== 'active' && (
          <Pill
            tone={status === 'on_leave' ? 'waiting' : 'neutral'}
            label={t(`records.studentStatus.${status}`)}
          />
        )
      }
      onPress={() => navigation.navigate('RosterEntry', { studentId: id })}
    />
  );
}

export function UserRow({ user, onPress }: { user: ListedUser; onPress: () => void }) {
  return (
    <Row
      leading={<Monogram name={user.name || '?'} />}
      title={nameOfUser(user)}
      caption={joinWithDots(phoneText(user.phone), rolesText(user.roles))}
      onPress={onPress}
    />
  );
}
