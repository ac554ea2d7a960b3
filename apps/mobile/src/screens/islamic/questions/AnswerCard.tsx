import type { Question } from '@pesantren/contract';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Badges';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { colors, space } from '../../../theme';
import { joinWithDots } from '../../../utils/recordText';
import { dayOfText } from '../../../utils/timeText';

type Props = PropsWithChildren<Pick<Question, 'text' | 'answer' | 'teacherName' | 'answeredAt'>>;

export function AnswerCard({ text, answer, teacherName, answeredAt, children }: Props) {
  return (
    <Card>
      <Text variant="strong">{text}</Text>
      {answeredAt ? (
        <Stack gap="xs" style={styles.answer}>
          <Text selectable>{answer}</Text>
          <Text variant="caption">{joinWithDots(teacherName, dayOfText(answeredAt))}</Text>
        </Stack>
      ) : null}
      {children}
    </Card>
  );
}

export function QuestionPill({ question: { answer, publicText } }: { question: Question }) {
  if (!answer) return <Pill tone="waiting" label={t('islamic.questions.open')} />;
  return publicText ? (
    <Pill tone="info" label={t('islamic.questions.published')} />
  ) : (
    <Pill label={t('islamic.questions.private')} />
  );
}

const styles = StyleSheet.create({
  answer: { paddingLeft: space.m, borderLeftWidth: 3, borderLeftColor: colors.accentSoft },
});
