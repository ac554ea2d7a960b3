import { field, type Question, shape } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { CheckField } from '../../../components/form/ChoiceFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { Inline } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { Screen } from '../../../components/Screen';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { useIsAdmin, useMe } from '../../../hooks/useMe';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { joinWithDots } from '../../../utils/recordText';
import { momentText } from '../../../utils/timeText';
import { AnswerCard, QuestionPill } from './AnswerCard';

const statuses = ['open', 'answered'] as const;

const askedText = ({ askerName, askedAt }: Question) => joinWithDots(askerName, momentText(askedAt));

export function QuestionInboxScreen() {
  const { navigate } = useNavigation();
  const [status, setStatus] = useState<(typeof statuses)[number]>('open');
  return (
    <ListScreen
      title={t('islamic.questions.inbox')}
      below={
        <TabStrip
          tabs={statuses.map((value) => ({ value, label: t(`islamic.questions.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      pages={usePages('listQuestionInbox', { status })}
      hasCards
      renderItem={(question) => (
        <Card onPress={() => navigate('AnswerQuestion', { question })}>
          <Text variant="strong" numberOfLines={3}>
            {question.text}
          </Text>
          <Inline wraps gap="s">
            <QuestionPill question={question} />
            <Text variant="caption">{askedText(question)}</Text>
          </Inline>
        </Card>
      )}
      empty={{
        icon: MessagesSquareIcon,
        title: t('islamic.questions.noneInInbox'),
        text: t('islamic.questions.inboxHint'),
      }}
    />
  );
}

const answerSchema = shape.refine(
  shape.object({ answer: field.freeText, isPublic: shape.boolean, publicText: field.remark }),
  (values) => {
    if (values.isPublic && !values.publicText) throw new shape.Fault('required', { field: 'publicText' });
    return values;
  },
);

export function AnswerQuestionScreen({ question }: { question: Question }) {
  const { goBack } = useNavigation();
  const me = useMe();
  const { id, text, answeredBy } = question;
  const form = useEntryForm({
    schema: answerSchema,
    initial: {
      answer: question.answer ?? '',
      isPublic: question.publicText !== null,
      publicText: question.publicText ?? '',
    },
    send: ({ answer, isPublic, publicText }) =>
      api.answerQuestion({ id, answer, publicText: isPublic ? publicText : undefined }),
    fieldOfError: { question_reveals_asker: 'publicText', answer_reveals_asker: 'answer' },
  });
  const isAdmin = useIsAdmin();
  const heading = { title: t('islamic.questions.question'), subtitle: askedText(question) };

  if (answeredBy && answeredBy !== me.id && !isAdmin) {
    return (
      <Screen {...heading}>
        <AnswerCard {...question} />
      </Screen>
    );
  }
  return (
    <FormScreen
      {...heading}
      form={form}
      submitLabel={answeredBy ? undefined : t('common.send')}
      action={
        isAdmin && (
          <DestructiveButton
            kind="icon"
            label={t('common.remove')}
            question={t('islamic.removeQuestion')}
            effect={text}
            act={() => api.removeQuestion({ id }).then(() => goBack())}
          />
        )
      }
    >
      <Card>
        <Text selectable>{text}</Text>
      </Card>
      <TextField form={form} name="answer" label={t('islamic.questions.answer')} multiline />
      <CheckField
        form={form}
        name="isPublic"
        label={t('islamic.questions.publish')}
        hint={t('islamic.questions.publishHint')}
      />
      {form.watch('isPublic') && (
        <TextField
          form={form}
          name="publicText"
          label={t('islamic.questions.publicText')}
          hint={t('islamic.questions.publicTextHint')}
          multiline
        />
      )}
    </FormScreen>
  );
}
