import { useNavigation } from '@react-navigation/native';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { Callout } from '../../../components/Callout';
import { Rows } from '../../../components/Card';
import { StandingNotes } from '../../../components/health/StandingNotes';
import { StudentChooser } from '../../../components/inputs/StudentSearch';
import { Placeholder } from '../../../components/Placeholder';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useIllnessNow } from '../../../hooks/useIllnessNow';
import { usePages } from '../../../hooks/usePages';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { errorText } from '../../../utils/errorText';

/** It says so while the notes are not loaded, which must not look like having none. */
export function PatientNotes({ studentId }: { studentId: string }) {
  const { data, error } = useResource('listHealthNotes', { studentId });
  if (data) return <StandingNotes studentId={studentId} notes={data} />;
  return error ? (
    <Callout tone="waiting" title={t('illness.notes.notLoaded')} text={errorText(error)} />
  ) : (
    <Text variant="caption">{t('illness.notes.loading')}</Text>
  );
}

/** A second visit for the same illness would leave the first one open. */
export function PatientCases({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  const stateOf = useIllnessNow();
  const cases = usePages('listHealthVisits', { studentId }).data?.filter((visit) => stateOf(visit).isOpen);
  if (!cases?.length) return null;
  return (
    <Rows>
      {cases.map(({ id, complaint }) => (
        <Row
          key={id}
          icon={StethoscopeIcon}
          tone="waiting"
          title={t('illness.clinic.stillOpen', { complaint })}
          caption={t('illness.clinic.stillOpenText')}
          onPress={() => navigation.navigate('ClinicCase', { studentId, id })}
        />
      ))}
    </Rows>
  );
}

export function PatientNotesScreen() {
  const [student, setStudent] = useState<{ id: string; name: string }>();
  return (
    <Screen title={t('illness.notes.tool')}>
      <StudentChooser chosenName={student?.name} onChoose={setStudent} />
      {student ? (
        <PatientNotes studentId={student.id} />
      ) : (
        <Placeholder
          icon={StethoscopeIcon}
          title={t('illness.notes.chooseStudent')}
          text={t('illness.notes.readers')}
        />
      )}
    </Screen>
  );
}
