import { endpoints, type PublicAnswer, type Question, questionLists } from '@pesantren/contract';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import PlusIcon from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { Inline } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { useListSearch } from '../../../hooks/useListSearch';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { AnswerCard, QuestionPill } from './AnswerCard';

function MyQuestion({ question }: { question: Question }) {
  const { id, text, publicText } = question;
  return (
    <AnswerCard {...question}>
      {publicText ? (
        <Text variant="caption">{t('islamic.questions.shownAs', { text: publicText })}</Text>
      ) : null}
      <Inline style={styles.status}>
        <QuestionPill question={question} />
        <DestructiveButton
          kind="icon"
          label={t('common.remove')}
          question={t('islamic.removeQuestion')}
          effect={text}
          act={() => api.removeQuestion({ id })}
        />
      </Inline>
    </AnswerCard>
  );
}

export function QuestionsScreen({ list = 'public' }: { list?: (typeof questionLists)[number] }) {
  const { navigate, dispatch } = useNavigation();
  const isMine = list === 'mine';
  const none = {
    icon: MessagesSquareIcon,
    title: t(isMine ? 'islamic.questions.noneMine' : 'islamic.questions.nonePublic'),
    text: t('islamic.questions.noneHint'),
  };
  const { search, ...searching } = useListSearch(none, t('islamic.questions.search'));
  const published = usePages('listPublicAnswers', isMine ? null : { search });
  const mine = usePages('listMyQuestions', isMine ? {} : null);
  return (
    <ListScreen<Question | PublicAnswer>
      title={t('islamic.questions.title')}
      below={
        <TabStrip
          tabs={questionLists.map((value) => ({ value, label: t(`islamic.questions.${value}`) }))}
          value={list}
          onChange={(chosen) => dispatch(CommonActions.setParams({ list: chosen }))}
        />
      }
      {...(isMine ? { pages: mine, empty: none } : { pages: published, ...searching })}
      hasCards
      renderItem={(item) => ('userId' in item ? <MyQuestion question={item} /> : <AnswerCard {...item} />)}
      footer={
        <Button icon={PlusIcon} label={t('islamic.questions.ask')} onPress={() => navigate('AskQuestion')} />
      }
    />
  );
}

export function AskQuestionScreen() {
  const { dispatch } = useNavigation();
  const form = useEntryForm({
    schema: endpoints.askQuestion.input,
    initial: { text: '' },
    send: api.askQuestion,
  });
  return (
    <FormScreen
      form={form}
      title={t('islamic.questions.ask')}
      submitLabel={t('common.send')}
      onDone={() => dispatch(StackActions.popTo('Questions', { list: 'mine' }))}
    >
      <TextField form={form} name="text" label={t('islamic.questions.yours')} multiline autoFocus />
      <Callout icon={LockIcon} text={t('islamic.questions.privacy')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'space-between' } });
