import {
  activeTerm,
  endpoints,
  nextTerm,
  previousTerm,
  termDates,
  termOf,
  termParts,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pill } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { Fact, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { termText } from '../../utils/recordText';
import { dateText } from '../../utils/timeText';
import { periodText } from './periodText';

const TERMS_SHOWN = 6;

export function TermsScreen() {
  const navigation = useNavigation();
  const { school } = useMe();
  const [count, setCount] = useState(TERMS_SHOWN);
  const current = activeTerm(school, schoolToday());
  const terms = [];
  const latest = nextTerm(nextTerm(nextTerm(termOf(schoolToday(), school))));
  for (let term = latest; terms.length < count; term = previousTerm(term)) terms.push(term);
  return (
    <Screen title={t('school.terms.title')}>
      <Text color="inkSoft">{t('school.terms.hint')}</Text>
      <Rows>
        {terms.map((term) => (
          <Row
            key={term}
            title={termText(term)}
            caption={periodText(termDates(term, school))}
            trailing={term === current && <Pill label={t('school.terms.current')} />}
            onPress={() => navigation.navigate('SchoolTerm', { term })}
          />
        ))}
      </Rows>
      <Button kind="plain" label={t('school.terms.earlier')} onPress={() => setCount(count + TERMS_SHOWN)} />
    </Screen>
  );
}

export function TermScreen({ term }: { term: string }) {
  const { first, last } = termDates(term, useMe().school);
  const form = useEntryForm({
    schema: endpoints.moveTerm.input,
    initial: { term, first },
    send: (values) => api.moveTerm(values),
    fieldOfError: {
      term_too_early: 'first',
      term_too_late: 'first',
      term_has_records: 'first',
      term_has_grades: 'first',
    },
  });
  return (
    <FormScreen title={termText(term)} form={form}>
      <DateField form={form} name="first" label={t('school.terms.first')} hint={t('school.terms.moveHint')} />
      <Fact label={t('school.terms.last')} value={dateText(last)} />
      {termParts(term).isOdd && <Callout text={t('school.terms.yearHint')} />}
    </FormScreen>
  );
}
