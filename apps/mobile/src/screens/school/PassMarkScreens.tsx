import { activeTerm, passMarksIn, type Schema, schoolFields, shape, type Subject } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Callout } from '../../components/Callout';
import { Rows, Section } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/TextFields';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { useTermPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { joinWithDots, scoreText, termText } from '../../utils/recordText';

export function PassMarksScreen() {
  const navigation = useNavigation();
  const { school } = useMe();
  const { choices } = useTermPicker().termPicker;
  return (
    <Screen title={t('school.passMarks.title')}>
      <Rows>
        {choices.map(({ value: term, label }) => {
          const { passMark, bySubject } = passMarksIn(school, term);
          const count = Object.keys(bySubject).length;
          return (
            <Row
              key={term}
              title={label}
              caption={joinWithDots(
                `${t('school.settings.passMark')} ${scoreText(passMark)}`,
                count > 0 && t('school.passMarks.withOwn', { count }),
              )}
              onPress={() => navigation.navigate('TermPassMarks', { term })}
            />
          );
        })}
      </Rows>
    </Screen>
  );
}

/** `usual`, and each subject's own by its id. */
const marksSchema = (subjects: readonly Subject[]): Schema<Record<string, number | undefined>> =>
  shape.object({
    ...Object.fromEntries(subjects.map(({ id }) => [id, shape.optional(schoolFields.passMark)])),
    usual: schoolFields.passMark,
  });

export function TermPassMarksScreen({ term }: { term: string }) {
  const { school } = useMe();
  const [{ passMark, bySubject }] = useState(passMarksIn(school, term));
  const isPast = term < activeTerm(school, schoolToday());
  const [subjects] = useState(
    school.curriculum.filter(({ id, isRetired }) => isPast || !isRetired || id in bySubject),
  );
  const form = useEntryForm({
    schema: marksSchema(subjects),
    initial: { usual: passMark, ...bySubject },
    send: (marks) =>
      api.setPassMarks({
        term,
        passMark: marks.usual === passMark ? undefined : marks.usual,
        subjects: subjects
          .filter(({ id }) => marks[id] !== bySubject[id])
          .map(({ id }) => ({ id, passMark: marks[id] ?? null })),
      }),
  });
  return (
    <FormScreen title={t('school.settings.passMark')} subtitle={termText(term)} form={form}>
      <Callout text={t(isPast ? 'school.passMarks.alone' : 'school.passMarks.onwards')} />
      <NumberField form={form} name="usual" label={t('school.passMarks.usual')} />
      {subjects.length > 0 && (
        <Section title={t('school.passMarks.bySubject')}>
          {subjects.map(({ id, name }) => (
            <NumberField
              key={id}
              form={form}
              name={id}
              label={name}
              placeholder={t('school.passMarks.blank')}
            />
          ))}
        </Section>
      )}
    </FormScreen>
  );
}
