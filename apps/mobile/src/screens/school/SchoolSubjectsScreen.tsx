import { field, shape } from '@pesantren/contract';
import { StyleSheet } from 'react-native';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';

const typedSubjects = shape.object({ subjects: field.remark });

export function SchoolSubjectsScreen() {
  const form = useEntryForm({
    schema: typedSubjects,
    initial: { subjects: useMe().school.subjects.join('\n') },
    send: ({ subjects }) =>
      api.updateSchool({ subjects: subjects.split('\n').filter((line) => line.trim()) }),
  });
  return (
    <FormScreen title={t('school.settings.subjects')} form={form}>
      <TextField
        form={form}
        name="subjects"
        label={t('school.settings.subjectLines')}
        hint={t('school.settings.subjectsHint')}
        multiline
        style={styles.lines}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 300 } });
