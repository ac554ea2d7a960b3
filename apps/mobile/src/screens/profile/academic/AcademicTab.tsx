import { hasPassed, previousTerm, subjectSections } from '@pesantren/contract';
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

type SubjectRowProps = TermStanding['subjects'][number] & { usualPassMark: number };

function SubjectRow({ subject, score, change, passMark, usualPassMark }: SubjectRowProps) {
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
      {passMark !== usualPassMark && (
        <Text variant="caption">{t('profile.academic.ownPassMark', { passMark: scoreText(passMark) })}</Text>
      )}
    </Stack>
  );
}

export function AcademicTab({ profile, resource }: TabProps) {
  const { curriculum } = useMe().school;
  const standings = termStandings(profile.academic ?? []);
  const [chosenTerm, setChosenTerm] = useState<string>();
  const shown = standings.find(({ term }) => term === chosenTerm) ?? standings[0];
  const sectionOf = ({ subjectId }: { subjectId: string }) =>
    curriculum.find(({ id }) => id === subjectId)?.section ?? 'formal';
  const inOrder = subjectSections.flatMap(
    (section) => shown?.subjects.filter((one) => sectionOf(one) === section) ?? [],
  );
  const subjects = useFirstScreenful(inOrder, 5);
  if (!shown)
    return (
      <ScrollBody resource={resource}>
        <Placeholder {...emptyTab('academic', profile)} />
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
            {shown.class ? (
              <Text variant="caption">{t('profile.academic.inClass', { name: shown.class })}</Text>
            ) : null}
          </Stack>
          {shown.change !== undefined && (
            <Pill tone={shown.change < 0 ? 'waiting' : 'good'} label={signedText(shown.change)} />
          )}
        </Inline>
        {charted.length > 1 && <TrendChart standings={charted} chosenTerm={shown.term} />}
      </Card>
      {[...new Set(subjects.map(sectionOf))].map((section) => (
        <Section
          key={section}
          title={t(`profile.academic.${section}`, { passMark: scoreText(shown.passMark) })}
        >
          <Rows>
            {subjects
              .filter((subject) => sectionOf(subject) === section)
              .map((subject) => (
                <SubjectRow key={subject.subjectId} {...subject} usualPassMark={shown.passMark} />
              ))}
          </Rows>
        </Section>
      ))}
      {shown.change !== undefined && (
        <Text variant="caption">
          {t('profile.academic.comparedWith', { term: termText(previousTerm(shown.term)) })}
        </Text>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  subject: { paddingTop: space.m, paddingBottom: space.l },
  name: { flexShrink: 1 },
});
