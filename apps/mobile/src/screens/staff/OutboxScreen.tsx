import type { SchoolSettings } from '@pesantren/contract';
import CloudCheckIcon from 'lucide-react-native/icons/cloud-check';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { CallError } from '../../services/callError';
import { discardEntry, sendEverything } from '../../services/sendQueue';
import { isUnsent, type OutboxEntry, useOutbox } from '../../stores/outbox';
import { errorText } from '../../utils/errorText';
import { joinWithDots, passageText } from '../../utils/recordText';
import { dayText } from '../../utils/timeText';
import { sessionName } from '../../utils/whereaboutsText';

const NAMED_MARKS = 3;

function wordsFor(entry: OutboxEntry, school: SchoolSettings) {
  if (entry.kind === 'recitation') {
    const { recitation } = entry;
    return {
      title: entry.studentName,
      caption: joinWithDots(
        passageText(recitation),
        t(`records.recitationGrade.${recitation.grade}`),
        dayText(recitation.date),
      ),
    };
  }
  const { marks, groupName } = entry;
  const [first] = marks;
  return {
    title: t('staff.roll.of', { name: groupName }),
    caption: joinWithDots(
      first && sessionName(first.session, school, first.date),
      first && dayText(first.date),
      marks.length > NAMED_MARKS
        ? t('staff.studentCount', { count: marks.length })
        : marks
            .map(({ studentName, status }) => `${studentName}: ${t(`records.attendance.${status}`)}`)
            .join(', '),
    ),
  };
}

function reasonText({ code, status, details }: NonNullable<OutboxEntry['refusal']>): string {
  const reason =
    code === 'not_found' ? t('staff.outbox.notYourStudent') : errorText(new CallError(code, status, details));
  return t('staff.outbox.refusedBecause', { reason });
}

/** Rolls and recitations that are on this phone only, with the server's reason for each that it refused. */
export function OutboxScreen() {
  const { school } = useMe();
  const unsent = useOutbox().entries.filter(isUnsent);
  const send = useAction(sendEverything);
  return (
    <Screen
      title={t('staff.outbox.title')}
      footer={
        unsent.length > 0 && (
          <Button label={t('staff.outbox.sendAll')} isBusy={send.isBusy} onPress={send.run} />
        )
      }
    >
      {!unsent.length && <Placeholder icon={CloudCheckIcon} title={t('staff.outbox.allSent')} />}
      {unsent.map((entry) => (
        <Card key={entry.id}>
          <Row icon={CloudUploadIcon} tone={entry.refusal ? 'bad' : 'waiting'} {...wordsFor(entry, school)} />
          {entry.refusal && <Callout tone="bad" text={reasonText(entry.refusal)} />}
          <DestructiveButton
            label={t('common.discard')}
            question={t('staff.outbox.discardQuestion')}
            effect={t('staff.outbox.discardEffect')}
            act={() => discardEntry(entry.id)}
          />
        </Card>
      ))}
    </Screen>
  );
}
