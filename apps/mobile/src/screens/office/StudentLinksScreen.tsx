import type { StudentLinks } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import PrinterIcon from 'lucide-react-native/icons/printer';
import { Monogram } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, Section } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Inline, Stack } from '../../components/Layout';
import { LoadedScreen } from '../../components/Screen';
import { StepButton } from '../../components/StepButton';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { dotted, phoneText } from '../../utils/recordText';
import { inlineMomentText } from '../../utils/timeText';

function CodeCard({ student, code }: StudentLinks) {
  const navigation = useNavigation();
  const studentId = student.id;

  async function issue() {
    const question = {
      title: t('office.links.reissueQuestion'),
      text: t('office.links.reissueEffect'),
      confirmLabel: t('office.links.reissue'),
      isDestructive: true,
    };
    if (code && !(await askToConfirm(question))) return undefined;
    await api.reissueLinkCode({ studentId });
    return t('office.links.issued');
  }

  return (
    <Card>
      {code ? (
        <Stack gap="xs">
          <Text variant="display" isCentred selectable>
            {code.text}
          </Text>
          <Text variant="caption" isCentred>
            {t('office.links.validUntil', { when: inlineMomentText(code.expiresAt) })}
          </Text>
        </Stack>
      ) : (
        <Text color="inkSoft" isCentred>
          {t('office.links.noCode')}
        </Text>
      )}
      <Button
        icon={PrinterIcon}
        label={t('office.links.printSlip')}
        onPress={() => navigation.navigate('LinkSlips', { studentId, studentName: student.name })}
      />
      <StepButton
        kind="outline"
        label={t(code ? 'office.links.reissue' : 'office.links.issue')}
        take={issue}
      />
    </Card>
  );
}

function LinkedGuardians({ student, guardians }: StudentLinks) {
  if (!guardians.length) return <Callout tone="waiting" text={t('office.links.noGuardian')} />;
  return guardians.map(({ userId, name, phone, relation, linkedAt }) => (
    <Card key={userId}>
      <Inline>
        <Monogram name={name} />
        <Stack fills gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" selectable>
            {dotted(t(`records.relation.${relation}`), phone && phoneText(phone))}
          </Text>
          <Text variant="caption">{t('office.links.linkedAt', { when: inlineMomentText(linkedAt) })}</Text>
        </Stack>
      </Inline>
      <DestructiveButton
        label={t('office.links.unlink')}
        question={t('office.links.unlinkQuestion', { name })}
        effect={t('office.links.unlinkEffect', { student: student.name })}
        act={() => api.unlinkGuardian({ studentId: student.id, userId })}
        doneText={t('office.links.unlinked')}
      />
    </Card>
  ));
}

export function StudentLinksScreen({ studentId }: { studentId: string }) {
  const resource = useResource('getStudentLinks', { studentId });
  const student = resource.data?.student;
  const lift = () => api.liftStudentBlock({ studentId }).then(() => t('office.links.lifted'));
  return (
    <LoadedScreen
      title={student?.name ?? t('office.links.title')}
      subtitle={dotted(student?.studentNo, student?.class)}
      resource={resource}
    >
      {(links) => (
        <>
          {links.blockedUntil !== null && (
            <>
              <Callout
                tone="bad"
                title={t('office.links.blocked')}
                text={t('office.links.blockedText', { when: inlineMomentText(links.blockedUntil) })}
              />
              <StepButton kind="outline" icon={LockOpenIcon} label={t('office.links.lift')} take={lift} />
            </>
          )}
          <Section title={t('linking.code')}>
            <CodeCard {...links} />
          </Section>
          <Section title={t('office.links.guardians')}>
            <LinkedGuardians {...links} />
          </Section>
        </>
      )}
    </LoadedScreen>
  );
}
