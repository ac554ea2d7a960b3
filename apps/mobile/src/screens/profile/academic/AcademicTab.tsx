import { hasPassed, previousTerm } from '@pesantren/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Badges';
import { useFirstScreenful } from '../../../components/BelowTheFold';
import { Card, Rows, Section } from '../../../components/Card';
import { Chips } from '../../../components/inputs/Chips';
import { Inline, Stack } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Placeholder } from '../../../components/Placeholder';
import { ScrollBody } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { space } from '../../../theme';
import { scoreText, termText } from '../../../utils/recordText';
import { emptyTab, type TabProps } from '../tabs';
import { changeText, signedText, type TermStanding, termStandings } from './standings';
import { TrendChart } from './TrendChart';

const TERMS_IN_CHART = 4;

function SubjectRow({ subject, score, change }: TermStanding['subjects'][number]) {
  const { passMark } = useMe().school;
  const isPassed = hasPassed(score, passMark);
  return (
    <Stack gap="s" style={styles.subject}>
      <Inline gap="s">
        <Inline fills wraps gap="s">
          <Text variant="strong" style={styles.name}>
            {subject}
          </Text>
          {!isPassed && <Pill tone="waiting" label={t('profile.academic.notPassed')} />}
        </Inline>
        {change !== undefined && (
          <Text variant="caption" role="img" aria-label={changeText(change)}>
            {signedText(change)}
          </Text>
        )}
        <Text variant="subtitle">{scoreText(score)}</Text>
      </Inline>
      <Meter share={score / 100} mark={passMark / 100} color={isPassed ? 'accent' : 'gold'} />
    </Stack>
  );
}

export function AcademicTab({ profile, resource }: TabProps) {
  const { passMark } = useMe().school;
  const standings = termStandings(profile.academic ?? []);
  const [chosenTerm, setChosenTerm] = useState<string>();
  const shown = standings.find(({ term }) => term === chosenTerm) ?? standings[0];
  const subjects = useFirstScreenful(shown?.subjects ?? [], 5);
  if (!shown)
    return (
      <ScrollBody resource={resource}>
        <Placeholder {...emptyTab('academic')} />
      </ScrollBody>
    );

  const charted = standings
    .slice(Math.max(0, Math.min(standings.indexOf(shown), standings.length - TERMS_IN_CHART)))
    .slice(0, TERMS_IN_CHART)
    .reverse();
  return (
    <ScrollBody resource={resource}>
      <Chips
        scrolls
        label={t('profile.academic.term')}
        value={shown.term}
        onPress={setChosenTerm}
        choices={standings.map(({ term }) => ({ value: term, label: termText(term) }))}
      />
      <Card>
        <Inline>
          <Stack fills gap="none">
            <Text variant="caption">{t('profile.academic.average')}</Text>
            <Text variant="display" color="accentInk">
              {scoreText(shown.average)}
            </Text>
          </Stack>
          {shown.change !== undefined && (
            <Pill tone={shown.change < 0 ? 'waiting' : 'good'} label={signedText(shown.change)} />
          )}
        </Inline>
        {charted.length > 1 && <TrendChart standings={charted} chosenTerm={shown.term} />}
      </Card>
      <Section title={t('profile.academic.subjects', { passMark: scoreText(passMark) })}>
        <Rows>
          {subjects.map((subject) => (
            <SubjectRow key={subject.subject} {...subject} />
          ))}
        </Rows>
        {shown.change !== undefined && (
          <Text variant="caption">
            {t('profile.academic.comparedWith', { term: termText(previousTerm(shown.term)) })}
          </Text>
        )}
      </Section>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  subject: { paddingTop: space.m, paddingBottom: space.l },
  name: { flexShrink: 1 },
});
