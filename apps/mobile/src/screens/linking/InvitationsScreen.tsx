import {
  type InvitationCost,
  type InvitationStage,
  invitationStages,
  type OutputOf,
  REMINDER_AFTER_DAYS,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import SendIcon from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { Callout } from '../../components/Callout';
import { Card, Rows, Section } from '../../components/Card';
import { Select } from '../../components/inputs/Select';
import { Checkbox } from '../../components/inputs/Toggles';
import { Loaded } from '../../components/Loaded';
import { Meter } from '../../components/Meter';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StepButton } from '../../components/StepButton';
import { Text } from '../../components/Text';
import { useNoStudents } from '../../hooks/useNoStudents';
import { useClassPicker } from '../../hooks/usePickers';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { stageLooks } from './stageLooks';

function Progress({ students, inClass }: { students: Record<InvitationStage, number>; inClass?: string }) {
  const navigation = useNavigation();
  const noStudents = useNoStudents();
  const total = invitationStages.reduce((sum, stage) => sum + students[stage], 0);
  if (!total) return <Placeholder {...noStudents} />;
  return (
    <>
      <Card>
        <Text variant="subtitle">
          {t('linking.desk.progress', { linked: students.linked, students: total })}
        </Text>
        <Meter share={students.linked / total} />
      </Card>
      <Rows>
        {invitationStages
          .filter((stage) => students[stage])
          .map((stage) => (
            <Row
              key={stage}
              {...stageLooks[stage]}
              title={t(`invitations.stage.${stage}`)}
              caption={t('linking.blocks.count.students', { count: students[stage] })}
              onPress={() => navigation.navigate('InvitedStudents', { stage, inClass })}
            />
          ))}
      </Rows>
    </>
  );
}

function Sample({ sample, hasLinks }: OutputOf<'getInvitations'>) {
  if (sample === null) return null;
  return (
    <Section title={t('invitations.sample')}>
      <Card>
        <Text>{sample}</Text>
      </Card>
      <Text variant="caption">{t('invitations.siblingsHint')}</Text>
      {!hasLinks && <Callout tone="waiting" text={t('invitations.noLinks')} />}
    </Section>
  );
}

export function InvitationsScreen() {
  const { inClass, classPicker } = useClassPicker();
  const resource = useResource('getInvitations', { class: inClass });
  const [remind, setRemind] = useState(false);
  const { due, withReminders } = resource.data ?? {};
  const cost = remind ? withReminders : due;
  const reminders = due && withReminders ? withReminders.messages - due.messages : 0;

  async function send({ messages, parts }: InvitationCost) {
    const question = {
      title: t('invitations.question', { count: messages }),
      text: t('invitations.cost', { count: parts }),
      confirmLabel: t('invitations.confirm'),
    };
    if (!(await askToConfirm(question))) return undefined;
    const sent = await api.sendInvitations({ class: inClass, remind });
    setRemind(false);
    return sent.messages ? t('invitations.queued', { count: sent.messages }) : t('invitations.alreadySent');
  }

  return (
    <Screen
      title={t('invitations.title')}
      resource={resource}
      footer={
        cost && (
          <>
            {reminders > 0 && (
              <Checkbox
                label={t('invitations.remind')}
                caption={t('invitations.remindHint', { count: reminders, days: REMINDER_AFTER_DAYS })}
                value={remind}
                onChange={setRemind}
              />
            )}
            {cost.messages ? (
              <StepButton
                isSmall={false}
                icon={SendIcon}
                label={t('invitations.send', { count: cost.messages })}
                take={() => send(cost)}
              />
            ) : (
              <Text variant="caption" isCentred>
                {t('invitations.nothingDue')}
              </Text>
            )}
          </>
        )
      }
    >
      <Select {...classPicker} />
      <Loaded resource={resource}>
        {(invitations) => (
          <>
            <Progress students={invitations.students} inClass={inClass} />
            <Sample {...invitations} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
