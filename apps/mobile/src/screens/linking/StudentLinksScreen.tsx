import type { StudentLinks } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import PrinterIcon from 'lucide-react-native/icons/printer';
import { Monogram } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, Rows, Section } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Inline, Stack } from '../../components/Layout';
import { LoadedScreen } from '../../components/Screen';
import { StepButton } from '../../components/StepButton';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { joinWithDots, phoneText } from '../../utils/recordText';
import { inlineMomentText } from '../../utils/timeText';
import { ShareLinkButton } from './ShareLinkButton';
import { TriedByRow } from './TriedByRow';

function CodeCard({ student, code }: StudentLinks) {
  const navigation = useNavigation();
  const studentId = student.id;

  async function issue() {
    const question = {
      title: t('linking.desk.reissueQuestion'),
      text: t('linking.desk.reissueEffect'),
      confirmLabel: t('linking.desk.reissue'),
      isDestructive: true,
    };
    if (code && !(await askToConfirm(question))) return undefined;
    await api.reissueLinkCode({ studentId });
    return t('linking.desk.issued');
  }

  return (
    <Card>
      {code ? (
        <Stack gap="xs">
          <Text variant="display" isCentred selectable>
            {code.text}
          </Text>
          <Text variant="caption" isCentred>
            {t('linking.desk.validUntil', { when: inlineMomentText(code.expiresAt) })}
          </Text>
        </Stack>
      ) : (
        <Text color="inkSoft" isCentred>
          {t('linking.desk.noCode')}
        </Text>
      )}
      <Button
        icon={PrinterIcon}
        label={t('linking.desk.printSlip')}
        onPress={() => navigation.navigate('LinkSlips', { studentId, studentName: student.name })}
      />
      <ShareLinkButton kind="outline" studentIds={[studentId]} />
      <StepButton
        kind="outline"
        label={t(code ? 'linking.desk.reissue' : 'linking.desk.issue')}
        take={issue}
      />
    </Card>
  );
}

function LinkedGuardians({ student, guardians }: StudentLinks) {
  if (!guardians.length) return <Callout tone="waiting" text={t('linking.desk.noGuardian')} />;
  return guardians.map(({ userId, name, phone, relation, linkedAt }) => (
    <Card key={userId}>
      <Inline>
        <Monogram name={name} />
        <Stack fills gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" selectable>
            {joinWithDots(t(`records.relation.${relation}`), phone && phoneText(phone))}
          </Text>
          <Text variant="caption">{t('linking.desk.linkedAt', { when: inlineMomentText(linkedAt) })}</Text>
        </Stack>
      </Inline>
      <DestructiveButton
        label={t('linking.desk.unlink')}
        question={t('linking.desk.unlinkQuestion', { name })}
        effect={t('linking.desk.unlinkEffect', { student: student.name })}
        act={() => api.unlinkGuardian({ studentId: student.id, userId })}
        doneText={t('linking.desk.unlinked')}
      />
    </Card>
  ));
}

function Block({ student, blockedUntil, triedBy }: StudentLinks) {
  const hasBlockedAccount = triedBy.some((account) => account.blockedUntil !== null);
  if (blockedUntil === null && !hasBlockedAccount) return null;
  const lift = () => api.liftStudentBlock({ studentId: student.id }).then(() => t('linking.desk.lifted'));
  return (
    <>
      <Callout
        tone="bad"
        title={t('linking.desk.blocked')}
        text={
          blockedUntil === null
            ? t('linking.blocks.accountsOnly')
            : t('linking.desk.blockedText', { when: inlineMomentText(blockedUntil) })
        }
      />
      {triedBy.length > 0 && (
        <Section title={t('linking.blocks.triedBy')}>
          <Rows>
            {triedBy.map((account) => (
              <TriedByRow key={account.userId} {...account} />
            ))}
          </Rows>
          {hasBlockedAccount && <Text variant="caption">{t('linking.blocks.liftsAccounts')}</Text>}
        </Section>
      )}
      <StepButton kind="outline" icon={LockOpenIcon} label={t('linking.desk.lift')} take={lift} />
    </>
  );
}

export function StudentLinksScreen({ studentId }: { studentId: string }) {
  const resource = useResource('getStudentLinks', { studentId });
  const student = resource.data?.student;
  return (
    <LoadedScreen
      title={student?.name ?? t('linking.desk.title')}
      subtitle={joinWithDots(student?.studentNo, student?.class)}
      resource={resource}
    >
      {(links) => (
        <>
          <Block {...links} />
          <Section title={t('linking.code')}>
            <CodeCard {...links} />
          </Section>
          <Section title={t('linking.desk.guardians')}>
            <LinkedGuardians {...links} />
          </Section>
        </>
      )}
    </LoadedScreen>
  );
}
