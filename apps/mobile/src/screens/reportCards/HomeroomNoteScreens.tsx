import { endpoints, type HomeroomNote } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import EyeIcon from 'lucide-react-native/icons/eye';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Select } from '../../components/inputs/Select';
import { ListScreen } from '../../components/ListScreen';
import { Fact, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useNoStudents } from '../../hooks/useNoStudents';
import { usePages } from '../../hooks/usePages';
import { useClassPicker, useReportingTermPicker } from '../../hooks/usePickers';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots, termText } from '../../utils/recordText';
import { ConductField, DescriptionFields } from './RemarkFields';

const EXCERPT_LENGTH = 90;

const excerptOf = (note: string) =>
  note.length > EXCERPT_LENGTH ? `${note.slice(0, EXCERPT_LENGTH).trimEnd()}…` : note;

export function HomeroomNotesScreen({ term: asked }: { term?: string }) {
  const navigation = useNavigation();
  const { term, termPicker } = useReportingTermPicker(asked);
  const { inClass, classPicker } = useClassPicker(term);
  return (
    <ListScreen
      title={t('reports.notes.title')}
      pages={usePages('listHomeroomNotes', { term, class: inClass, limit: 50 })}
      empty={useNoStudents()}
      header={
        <>
          <Select {...termPicker} />
          <Select {...classPicker} />
        </>
      }
      renderItem={(student) => (
        <Row
          icon={student.note ? CheckIcon : student.mayEdit ? PencilIcon : EyeIcon}
          tone={student.note ? 'good' : 'neutral'}
          title={student.name}
          caption={joinWithDots(
            student.studentNo,
            student.class,
            student.conduct && t('cards.conductIs', { grade: student.conduct }),
            excerptOf(student.note) || t('reports.notes.none'),
          )}
          onPress={() => navigation.navigate('HomeroomNoteForm', { student, term })}
        />
      )}
    />
  );
}

export function HomeroomNoteFormScreen({ student, term }: { student: HomeroomNote; term: string }) {
  const navigation = useNavigation();
  const leftOut = useResource('getCardSettings', {}).data?.settings.leftOut ?? [];
  const { note, conduct, descriptions } = student;
  const form = useEntryForm({
    schema: endpoints.saveHomeroomNote.input,
    initial: { studentId: student.id, term, note, conduct, descriptions },
    send: (values) => api.saveHomeroomNote(values),
  });
  const { isDirty } = form.formState;

  async function viewDraft() {
    if (isDirty && !(await form.submit())) return;
    form.reset(form.getValues());
    navigation.navigate('ReportCardProof', { student, term });
  }

  const topBar = { title: student.name, subtitle: joinWithDots(student.studentNo, termText(term)) };
  const draftButton = (
    <Button
      kind="outline"
      icon={EyeIcon}
      label={t(isDirty ? 'reports.notes.saveAndView' : 'reports.cards.viewDraft')}
      onPress={viewDraft}
    />
  );

  return student.mayEdit ? (
    <FormScreen form={form} {...topBar}>
      {!leftOut.includes('conduct') && <ConductField form={form} />}
      {!leftOut.includes('note') && (
        <TextField
          form={form}
          name="note"
          label={t('reports.notes.label')}
          hint={t('reports.notes.hint')}
          multiline
        />
      )}
      {!leftOut.includes('descriptions') && <DescriptionFields form={form} />}
      {draftButton}
    </FormScreen>
  ) : (
    <Screen {...topBar}>
      <Card>
        <Fact
          label={t('cards.part.conduct')}
          value={t(conduct ? `cards.conduct.${conduct}` : 'cards.noConduct')}
        />
        <Fact label={t('reports.notes.label')} value={note || t('reports.notes.none')} />
      </Card>
      <Callout tone="neutral" text={t(note || conduct ? 'error.not_author' : 'error.not_the_lead')} />
      {draftButton}
    </Screen>
  );
}
