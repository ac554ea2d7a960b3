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
import { dayText, momentText } from '../../utils/timeText';
import { sessionName } from '../../utils/whereaboutsText';
import type { NamedPassing } from './gate/useGate';
import { CorrectWaitingButton } from './RecitationsWaiting';

const NAMED_MARKS = 3;

function passingWords(passings: NamedPassing[]) {
  const [first] = passings;
  const names = new Set(passings.map(({ studentName }) => studentName));
  return {
    title:
      names.size > NAMED_MARKS ? t('staff.studentCount', { count: passings.length }) : [...names].join(', '),
    caption:
      first &&
      joinWithDots(
        t('gate.title'),
        first.isUndone ? t(`gate.undo.${first.direction}`) : t(`staff.gate.${first.direction}`),
        first.revisedAt && t('gate.corrected'),
        momentText(first.at),
      ),
  };
}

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
  if (entry.kind === 'gateEntry') {
    const { visitorName, direction, at } = entry.entry;
    return {
      title: visitorName ?? t('common.student'),
      caption: joinWithDots(t('staff.gate.title'), t(`staff.gate.${direction}`), momentText(at)),
    };
  }
  if (entry.kind === 'gate') return passingWords(entry.passings);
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

function reasonText(
  kind: OutboxEntry['kind'],
  { code, status, details }: NonNullable<OutboxEntry['refusal']>,
): string {
  const isTeachers = kind === 'roll' || kind === 'recitation';
  const reason =
    code === 'not_found'
      ? t(isTeachers ? 'staff.outbox.notYourStudent' : 'gate.notFound')
      : errorText(new CallError(code, status, details));
  return t('staff.outbox.refusedBecause', { reason });
}

/** Entries that are on this phone only, with the server's reason for each that it refused. */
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
          {entry.refusal && <Callout tone="bad" text={reasonText(entry.kind, entry.refusal)} />}
          {entry.kind === 'recitation' && <CorrectWaitingButton entry={entry} />}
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
