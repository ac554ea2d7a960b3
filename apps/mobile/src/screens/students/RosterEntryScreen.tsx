import { useNavigation } from '@react-navigation/native';
import HistoryIcon from 'lucide-react-native/icons/history';
import LinkIcon from 'lucide-react-native/icons/link';
import PencilIcon from 'lucide-react-native/icons/pencil';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { Button } from '../../components/Button';
import { Card, Rows } from '../../components/Card';
import { Grid } from '../../components/Layout';
import { Fact, Row } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { nameOfUser } from '../../utils/peopleText';

export function RosterEntryScreen({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  const entry = useResource('getStudent', { studentId });
  return (
    <LoadedScreen title={entry.data?.name ?? t('common.student')} resource={entry}>
      {({ account, firstDay, ...student }) => (
        <>
          <Card>
            <Grid>
              {(['studentNo', 'nisn', 'class', 'dorm', 'halaqah'] as const).map((name) => (
                <Fact key={name} label={t(`students.roster.${name}`)} value={student[name] || '–'} />
              ))}
              <Fact
                label={t('students.roster.status')}
                value={t(`records.studentStatus.${student.status}`)}
              />
            </Grid>
            <Button
              kind="outline"
              isSmall
              icon={PencilIcon}
              label={t('students.roster.edit')}
              onPress={() =>
                navigation.navigate('RosterEntryForm', {
                  student: { ...student, status: student.status === 'incoming' ? 'active' : student.status },
                })
              }
            />
          </Card>
          <Rows>
            <Row
              icon={UserRoundIcon}
              title={t('students.roster.profile')}
              onPress={() => navigation.navigate('Profile', { studentId })}
            />
            <Row
              icon={LinkIcon}
              title={t('linking.desk.title')}
              onPress={() => navigation.navigate('StudentLinks', { studentId })}
            />
            <Row
              icon={SmartphoneIcon}
              title={t('students.roster.account')}
              caption={account ? nameOfUser(account) : t('students.roster.noAccount')}
              onPress={() =>
                account ? navigation.navigate('User', { id: account.id }) : navigation.navigate('Users')
              }
            />
            <Row
              icon={HistoryIcon}
              title={t('audit.title')}
              onPress={() => navigation.navigate('AuditTrail', { student })}
            />
          </Rows>
        </>
      )}
    </LoadedScreen>
  );
}
