import { useNavigation } from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { Card, Rows } from '../../components/Card';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { StepButton } from '../../components/StepButton';
import { TabStrip } from '../../components/TabStrip';
import { Text } from '../../components/Text';
import type { TopBarProps } from '../../components/TopBar';
import { usePages } from '../../hooks/usePages';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { nameOfUser } from '../../utils/peopleText';
import { joinWithDots, phoneText } from '../../utils/recordText';
import { inlineMomentText } from '../../utils/timeText';
import { TriedByRow } from './TriedByRow';

const views = ['students', 'accounts'] as const;
type BlockView = (typeof views)[number];

const untilText = (blockedUntil: string) =>
  t('linking.blocks.until', { when: inlineMomentText(blockedUntil) });

/** Shown while anyone is blocked, since a family that is shut out may never ask. */
export function LinkBlocksCard() {
  const navigation = useNavigation();
  const counts = useResource('countLinkBlocks', {}).data;
  const [first, ...rest] = views.filter((view) => counts?.[view]);
  if (!counts || !first) return null;
  return (
    <Rows>
      <Row
        icon={LockIcon}
        tone="bad"
        title={t('linking.blocks.title')}
        caption={joinWithDots(
          ...[first, ...rest].map((view) => t(`linking.blocks.count.${view}`, { count: counts[view] })),
        )}
        onPress={() => navigation.navigate('LinkBlocks', { view: first })}
      />
    </Rows>
  );
}

async function liftAll() {
  const question = {
    title: t('linking.blocks.liftAllQuestion'),
    text: t('linking.blocks.liftAllEffect'),
    confirmLabel: t('linking.desk.lift'),
  };
  if (!(await askToConfirm(question))) return undefined;
  await api.liftAllStudentBlocks({});
  return t('linking.blocks.allLifted');
}

function BlockedStudents(topBar: TopBarProps) {
  const navigation = useNavigation();
  const pages = usePages('listBlockedStudents', {});
  return (
    <ListScreen
      {...topBar}
      pages={pages}
      hasCards
      empty={{ icon: LockOpenIcon, title: t('linking.blocks.none.students'), text: t('linking.blocks.past') }}
      renderItem={({ id, name, studentNo, blockedUntil, triedBy }) => (
        <Card>
          <Row
            icon={LockIcon}
            tone="bad"
            title={name}
            caption={joinWithDots(studentNo, untilText(blockedUntil))}
            onPress={() => navigation.navigate('StudentLinks', { studentId: id })}
          />
          {triedBy.length > 0 && <Text variant="label">{t('linking.blocks.triedBy')}</Text>}
          {triedBy.map((account) => (
            <TriedByRow key={account.userId} {...account} />
          ))}
        </Card>
      )}
      footer={
        (pages.data?.length ?? 0) > 1 && (
          <StepButton
            isSmall={false}
            icon={LockOpenIcon}
            label={t('linking.blocks.liftAll')}
            take={liftAll}
          />
        )
      }
    />
  );
}

function BlockedAccounts(topBar: TopBarProps) {
  const navigation = useNavigation();
  return (
    <ListScreen
      {...topBar}
      pages={usePages('listBlockedAccounts', {})}
      hasCards
      empty={{ icon: LockOpenIcon, title: t('linking.blocks.none.accounts'), text: t('linking.blocks.past') }}
      renderItem={({ id, phone, blockedUntil, studentNos, ...account }) => (
        <Card>
          <Row
            title={nameOfUser(account)}
            caption={joinWithDots(phoneText(phone), untilText(blockedUntil))}
            onPress={() => navigation.navigate('User', { id })}
          />
          {studentNos.length > 0 && (
            <Text variant="caption">{t('linking.blocks.tried', { numbers: studentNos.join(', ') })}</Text>
          )}
          <StepButton
            kind="outline"
            icon={LockOpenIcon}
            label={t('linking.desk.lift')}
            take={() => api.liftAccountBlock({ phone }).then(() => t('linking.desk.lifted'))}
          />
        </Card>
      )}
    />
  );
}

export function LinkBlocksScreen({ view: first = 'students' }: { view?: BlockView }) {
  const [view, setView] = useState(first);
  const topBar = {
    title: t('linking.blocks.title'),
    below: (
      <TabStrip
        tabs={views.map((value) => ({ value, label: t(`linking.blocks.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    ),
  };
  return view === 'accounts' ? <BlockedAccounts {...topBar} /> : <BlockedStudents {...topBar} />;
}
