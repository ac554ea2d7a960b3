import type { CodeBlock } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import MessageSquareWarningIcon from 'lucide-react-native/icons/message-square-warning';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { Card, Rows } from '../../components/Card';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { StepButton } from '../../components/StepButton';
import { Text } from '../../components/Text';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { joinWithDots, phoneText } from '../../utils/recordText';
import { inlineMomentText } from '../../utils/timeText';

const titleOf = ({ kind, name, phone }: CodeBlock) =>
  phone ? joinWithDots(name, phoneText(phone)) : t(`users.codeBlocks.kind.${kind}`);

/** On Home while a limit is refusing someone. */
export function CodeBlocksCard() {
  const navigation = useNavigation();
  const [first] = usePages('listCodeBlocks', {}).data ?? [];
  if (!first) return null;
  return (
    <Rows>
      <Row
        icon={MessageSquareWarningIcon}
        tone="waiting"
        title={t('users.codeBlocks.card')}
        caption={titleOf(first)}
        onPress={() => navigation.navigate('CodeBlocks')}
      />
    </Rows>
  );
}

function BlockCard({ block }: { block: CodeBlock }) {
  async function lift() {
    const question = {
      title: t('users.codeBlocks.liftQuestion'),
      text: t('users.codeBlocks.liftEffect'),
      confirmLabel: t('users.codeBlocks.lift'),
    };
    if (!(await askToConfirm(question))) return undefined;
    await api.liftCodeBlock({ id: block.id });
    return t('users.codeBlocks.lifted');
  }
  const period = { since: inlineMomentText(block.startedAt), until: inlineMomentText(block.endsAt) };
  return (
    <Card>
      <Row
        icon={MessageSquareWarningIcon}
        tone="waiting"
        title={titleOf(block)}
        caption={t('users.codeBlocks.period', period)}
      />
      <Text>{t(`users.codeBlocks.why.${block.kind}`)}</Text>
      <StepButton kind="outline" label={t('users.codeBlocks.lift')} take={lift} />
    </Card>
  );
}

export function CodeBlocksScreen() {
  return (
    <ListScreen
      title={t('users.codeBlocks.title')}
      pages={usePages('listCodeBlocks', {})}
      hasCards
      renderItem={(block) => <BlockCard block={block} />}
      empty={{
        icon: ShieldCheckIcon,
        title: t('users.codeBlocks.empty'),
        text: t('users.codeBlocks.emptyText'),
      }}
    />
  );
}
