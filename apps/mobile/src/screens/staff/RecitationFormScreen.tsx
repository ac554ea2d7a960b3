import { endpoints, type Recitation, recitationGrades, recitationKinds } from '@pesantren/contract';
import { SURAH_COUNT, surahName } from '@pesantren/islamic';
import { StackActions, useNavigation } from '@react-navigation/native';
import BookCheckIcon from 'lucide-react-native/icons/book-check';
import ListIcon from 'lucide-react-native/icons/list';
import { Rows } from '../../components/Card';
import { ChoiceField, SelectField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/TextFields';
import { Grid } from '../../components/Layout';
import { Row } from '../../components/Row';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { CallError } from '../../services/callError';
import { schoolToday } from '../../services/clock';
import { enqueue } from '../../services/sendQueue';

const surahs = Array.from({ length: SURAH_COUNT }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}. ${surahName(index + 1)}`,
}));

interface Props {
  studentName: string;
  /** With an id it is corrected; without, it is the suggestion for a new one. */
  recitation: Partial<Recitation> & Pick<Recitation, 'studentId' | 'kind'>;
}

export function RecitationFormScreen({ studentName, recitation: { id, teacherId, ...initial } }: Props) {
  const navigation = useNavigation();
  const form = useEntryForm({
    schema: endpoints.addRecitation.input,
    initial: { date: schoolToday(), ...initial },
    send(values) {
      if (id) return api.correctRecitation({ ...values, id });
      // The server would refuse it only once the teacher has moved on.
      if (values.date > schoolToday())
        throw new CallError('invalid_input', 422, { fields: { date: { code: 'in_future' } } });
      return enqueue({ kind: 'recitation', studentName, recitation: { kind: initial.kind, ...values } });
    },
  });
  // Either screen may change what comes next, so this form's suggestion must not be returned to.
  const leaveFor = (screen: 'RecitationLog' | 'KnownJuz') => () =>
    navigation.dispatch(StackActions.replace(screen, { studentId: initial.studentId, studentName }));
  return (
    <FormScreen
      form={form}
      title={studentName}
      subtitle={t('staff.recitation.title')}
      onDone={id ? undefined : navigation.goBack}
    >
      <SelectField form={form} name="surah" label={t('staff.recitation.surah')} choices={surahs} />
      <Grid>
        <NumberField
          form={form}
          name="fromVerse"
          label={t('staff.recitation.fromVerse')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <NumberField
          form={form}
          name="toVerse"
          label={t('staff.recitation.toVerse')}
          inputMode="numeric"
          selectTextOnFocus
        />
      </Grid>
      <ChoiceField
        form={form}
        name="grade"
        label={t('staff.recitation.grade')}
        choices={recitationGrades.map((value) => ({ value, label: t(`records.recitationGrade.${value}`) }))}
      />
      <ChoiceField
        form={form}
        name="kind"
        label={t('staff.recitation.kind')}
        choices={recitationKinds.map((value) => ({ value, label: t(`records.recitationKind.${value}`) }))}
      />
      <DateField form={form} name="date" label={t('staff.date')} />
      {!id && (
        <Rows>
          <Row icon={ListIcon} title={t('staff.recitation.history')} onPress={leaveFor('RecitationLog')} />
          <Row icon={BookCheckIcon} title={t('staff.recitation.knownJuz')} onPress={leaveFor('KnownJuz')} />
        </Rows>
      )}
    </FormScreen>
  );
}
