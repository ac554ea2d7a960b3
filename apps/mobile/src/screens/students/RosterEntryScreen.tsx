import { groupKinds } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import HistoryIcon from 'lucide-react-native/icons/history';
import LinkIcon from 'lucide-react-native/icons/link';
import PencilIcon from 'lucide-react-native/icons/pencil';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { Button } from '../../components/Button';
import { Card, Rows, Section } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Grid } from '../../components/Layout';
import { Fact, Row } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { nameOfUser } from '../../utils/peopleText';
import { joinWithDots, phoneText } from '../../utils/recordText';
import { RosterHistory } from './RosterHistory';
import { rosterValueText } from './rosterText';

const facts = ['studentNo', 'nisn', ...groupKinds, 'status', 'firstDay', 'gender', 'birthDate'] as const;
const alwaysShown: readonly string[] = ['nisn', 'class'];

export function RosterEntryScreen({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  const entry = useResource('getStudent', { studentId });
  const { account } = entry.data ?? {};
  const applicationId = useMe().flags.admission && entry.data?.applicationId;

  async function remove() {
    await api.removeStudent({ studentId });
    navigation.goBack();
  }

  return (
    <LoadedScreen title={entry.data?.name ?? t('common.student')} resource={entry}>
      {(student) => (
        <>
          <Card>
            <Grid>
              {facts
                .filter((field) => student[field] || alwaysShown.includes(field))
                .map((field) => (
                  <Fact
                    key={field}
                    label={t(`students.roster.${field}`)}
                    value={rosterValueText(field, student[field])}
                  />
                ))}
            </Grid>
            <Button
              kind="outline"
              isSmall
              icon={PencilIcon}
              label={t('students.roster.edit')}
              onPress={() => navigation.navigate('RosterEntryForm', { student })}
            />
          </Card>
          {student.contacts.length > 0 && (
            <Section title={t('students.roster.contacts')}>
              <Rows>
                {student.contacts.map(({ relation, name, phone }) => (
                  <Row
                    key={relation}
                    title={name || t(`records.relation.${relation}`)}
                    caption={joinWithDots(name && t(`records.relation.${relation}`), phoneText(phone))}
                  />
                ))}
              </Rows>
            </Section>
          )}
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
            {applicationId ? (
              <Row
                icon={FileTextIcon}
                title={t('students.roster.application')}
                onPress={() => navigation.navigate('ApplicantReview', { id: applicationId })}
              />
            ) : null}
            <Row
              icon={HistoryIcon}
              title={t('audit.title')}
              onPress={() => navigation.navigate('AuditTrail', { student })}
            />
          </Rows>
          <RosterHistory student={student} />
          <DestructiveButton
            label={t('students.roster.remove')}
            effect={t('students.roster.removeEffect')}
            act={remove}
            doneText={t('students.roster.removed')}
          />
        </>
      )}
    </LoadedScreen>
  );
}
