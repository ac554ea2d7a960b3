import { field, shape, type Subject, subjectFields, subjectSections } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CheckField, ChoiceField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { changedValues, linesOf } from './editing';

const sectionChoices = () =>
  subjectSections.map((value) => ({ value, label: t(`school.subjects.sections.${value}`) }));

const typedNames = shape.object({ names: field.freeText, section: shape.optional(subjectFields.section) });

export function AddSubjectsScreen({ isFirstList }: { isFirstList?: boolean }) {
  const form = useEntryForm({
    schema: typedNames,
    initial: { names: '', section: isFirstList ? undefined : 'formal' },
    send: ({ names, section }) => api.addSubjects({ names: linesOf(names), section }),
    fieldOfError: { subject_name_taken: 'names' },
  });
  return (
    <FormScreen title={t(isFirstList ? 'school.settings.subjects' : 'school.subjects.add')} form={form}>
      {!isFirstList && (
        <ChoiceField
          form={form}
          name="section"
          label={t('school.subjects.section')}
          choices={sectionChoices()}
        />
      )}
      <TextField
        form={form}
        name="names"
        label={t('school.subjects.lines')}
        hint={t('school.subjects.linesHint')}
        multiline
        style={styles.lines}
      />
    </FormScreen>
  );
}

const typedSubject = shape.object({ ...subjectFields, spellings: field.remark });

export function SubjectScreen({ subject }: { subject: Subject }) {
  const navigation = useNavigation();
  const { curriculum } = useMe().school;
  const { id, ...fields } = subject;
  const initial = { ...fields, spellings: subject.spellings.join('\n') };
  const form = useEntryForm({
    schema: typedSubject,
    initial,
    send(values) {
      const { spellings, ...changes } = changedValues(initial, values);
      const typed = linesOf(values.spellings);
      return api.updateSubject({
        id,
        ...changes,
        addSpellings: typed.filter((spelling) => !subject.spellings.includes(spelling)),
        removeSpellings: subject.spellings.filter((spelling) => !typed.includes(spelling)),
      });
    },
  });
  return (
    <FormScreen title={t('school.subjects.edit')} subtitle={subject.name} form={form}>
      <TextField
        form={form}
        name="name"
        label={t('school.subjects.name')}
        hint={t('school.subjects.nameHint')}
      />
      <ChoiceField
        form={form}
        name="section"
        label={t('school.subjects.section')}
        choices={sectionChoices()}
      />
      <TextField
        form={form}
        name="spellings"
        label={t('school.subjects.spellings')}
        hint={t('school.subjects.spellingsHint')}
        multiline
      />
      <CheckField
        form={form}
        name="isRetired"
        label={t('school.subjects.retired')}
        hint={t('school.subjects.retiredHint')}
      />
      {curriculum.length > 1 && (
        <Button
          kind="outline"
          label={t('school.merge.open')}
          onPress={() => navigation.navigate('MergeSubject', { subject })}
        />
      )}
      <Button
        kind="plain"
        label={t('subjectRemoval.open')}
        onPress={() => navigation.navigate('RemoveSubject', { subject })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 300 } });
