import {
  type AttendanceStatus,
  attendanceStatuses,
  attendanceTotals,
  type Group,
  isCalendarDate,
  rollMoment,
  sessionsOn,
} from '@pesantren/contract';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import UsersIcon from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Labelled } from '../../components/form/Labelled';
import { DateInput } from '../../components/inputs/DateInput';
import { Select } from '../../components/inputs/Select';
import { Grid } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useNoGroups } from '../../hooks/useNoStudents';
import { useNow } from '../../hooks/useNow';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday, serverNow } from '../../services/clock';
import { enqueue } from '../../services/sendQueue';
import { useConnection } from '../../stores/connection';
import { useEntriesAfter } from '../../stores/outbox';
import { attendanceLetter, distinctName, joinWithDots } from '../../utils/recordText';
import { weekdayDateText } from '../../utils/timeText';
import { OutboxPrompt } from './OutboxPrompt';
import { type RollLine, rollLines } from './rollLines';
import { RollRow } from './RollRow';
import { dayOffText, likelySession, ownSessions } from './rollSessions';
import { useDraftGuard } from './useDraftGuard';
import { useGroupChoice, useOwnGroups } from './useGroupChoice';
import { useMayCorrect } from './useMayCorrect';
import { useRollDraft } from './useRollDraft';
import { useRollSheet } from './useRollSheet';

/** `28 hadir, 1 sakit, 1 izin` */
function tallyText(lines: readonly RollLine[]): string {
  const totals = attendanceTotals(lines.flatMap(({ status }) => (status ? { status } : [])));
  return attendanceStatuses
    .filter((status) => totals[status])
    .map((status) => `${totals[status]} ${t(`records.attendance.${status}`).toLowerCase()}`)
    .join(', ');
}

function dateFaultOf(date: string): string | undefined {
  if (!isCalendarDate(date)) return t('fault.bad_date');
  return date > schoolToday() ? t('fault.in_future') : undefined;
}

/** `asked` opens one of today's rolls. */
export function RollScreen({ asked }: { asked?: Group & { session: string } }) {
  const { school, kindsInUse } = useMe();
  const noGroups = useNoGroups();
  const now = useNow();
  const mayCorrect = useMayCorrect();
  // The roll follows the clock until the teacher chooses or marks something.
  const { pinned, pin, draft, isTouched, isLeftOver, edit, clear } = useRollDraft(asked?.session);
  const date = pinned?.date ?? schoolToday();
  const dateFault = dateFaultOf(date);
  const groups = useOwnGroups(date);
  const ownKinds = groups.data?.map(({ kind }) => kind) ?? [];
  const sessions = dateFault ? school.sessions : sessionsOn(school, date);
  const session =
    sessions.find(({ key }) => key === pinned?.sessionKey) ??
    likelySession(ownSessions(sessions, ownKinds, kindsInUse), now, school);
  const sessionKey = session?.key;
  const dayOff = session && !dateFault && dayOffText(school, date, session);
  if (!pinned && isTouched) pin({ date, sessionKey });

  const {
    group,
    groupName = '',
    picker,
  } = useGroupChoice(groups.data ?? [], `roll ${sessionKey} ${session?.kind}`, session?.kind, asked);
  const sheet = useRollSheet(group, dateFault ? undefined : date);
  const queued = useEntriesAfter(sheet.updatedAt).flatMap((entry) =>
    entry.kind === 'roll' ? entry.marks : [],
  );
  const roll = session &&
    !dateFault && { date, session: session.key, moment: rollMoment(date, session, now, school) };
  const lines =
    roll && sheet.data ? rollLines(sheet.data, [...sheet.data.marks, ...queued], roll, draft, now) : [];
  const marks = lines.flatMap(({ student, change }) =>
    change ? { ...change, studentName: student.name } : [],
  );
  const ownMarks =
    sheet.data?.marks.filter((mark) => mark.session === sessionKey && mayCorrect(mark.recordedBy)) ?? [];
  const leavingDraft = useDraftGuard(isLeftOver || (isTouched && marks.length > 0), clear);
  if (isLeftOver && lines.length && !marks.length) clear();

  const students = lines.map(({ student }) => student);
  const tally = tallyText(lines);
  const unmarked = lines.filter(({ status }) => !status).length;

  const isUnstored =
    useConnection(({ hasUnstored }) => hasUnstored) &&
    queued.some((mark) => mark.date === date && mark.session === sessionKey);

  const tap = useCallback(
    (studentId: string, status: AttendanceStatus) => {
      const markedAt = serverNow();
      edit((before) => ({ ...before, taps: { ...before.taps, [studentId]: { status, markedAt } } }));
    },
    [edit],
  );

  const save = useAction(() => {
    clear();
    return enqueue({ kind: 'roll', groupName, marks });
  });

  return (
    <Screen
      title={group ? t('staff.roll.of', { name: groupName }) : t('staff.roll.title')}
      subtitle={joinWithDots(session?.name, !dateFault && weekdayDateText(date))}
      resource={group ? sheet : groups}
      footer={
        marks.length ? (
          <Button label={joinWithDots(t('common.save'), tally)} onPress={save.run} />
        ) : isUnstored ? (
          <Callout icon={CircleAlertIcon} tone="bad" text={joinWithDots(t('staff.outbox.title'), tally)} />
        ) : (
          tally !== '' && (
            <Callout
              icon={CircleCheckIcon}
              tone={unmarked ? 'waiting' : 'good'}
              title={unmarked ? t('staff.roll.unmarked', { count: unmarked }) : undefined}
              text={joinWithDots(t('common.saved'), tally)}
            />
          )
        )
      }
    >
      <OutboxPrompt />
      <Grid>
        <Select {...picker} onChange={leavingDraft(picker.onChange)} />
        <Select
          label={t('staff.roll.session')}
          choices={sessions.map(({ key, name }) => ({ value: key, label: name }))}
          value={sessionKey}
          onChange={leavingDraft((key: string) => pin({ date, sessionKey: key }))}
        />
      </Grid>
      <Labelled error={dateFault}>
        <DateInput
          label={t('staff.date')}
          mode="date"
          value={date}
          onChange={leavingDraft((day: string) =>
            pin({ date: day, sessionKey: group ? sessionKey : pinned?.sessionKey }),
          )}
        />
      </Labelled>
      {dayOff ? (
        <Callout tone="info" icon={CalendarOffIcon} title={t('staff.roll.notExpected')} text={dayOff} />
      ) : null}
      {isLeftOver && (
        <>
          <Callout
            tone="waiting"
            icon={CircleAlertIcon}
            title={t('staff.roll.leftOver')}
            text={t('staff.roll.leftOverText', { day: weekdayDateText(date) })}
          />
          <Button kind="danger" label={t('common.discard')} onPress={leavingDraft<void>(clear)} />
        </>
      )}
      {roll && !isLeftOver && (
        <Loaded<unknown> resource={group ? sheet : groups}>
          {() =>
            !lines.length ? (
              <Placeholder
                {...(group || date < schoolToday()
                  ? {
                      icon: UsersIcon,
                      title: t('staff.roll.nobodyThen'),
                      text: t('staff.roll.nobodyThenHint'),
                    }
                  : noGroups)}
              />
            ) : (
              <>
                {sheet.lacksMarks && <Callout tone="waiting" text={t('staff.roll.lacksMarks')} />}
                <Button
                  kind="outline"
                  icon={CheckCheckIcon}
                  label={t('staff.roll.allPresent')}
                  disabled={lines.every(({ status, isOut }) => status || isOut)}
                  onPress={() => edit((before) => ({ ...before, allPresentAt: serverNow() }))}
                />
                <Rows>
                  {lines.map(({ change, ...line }) => (
                    <RollRow
                      key={line.student.id}
                      {...line}
                      name={distinctName(line.student, students)}
                      onTap={tap}
                    />
                  ))}
                </Rows>
                <Text variant="caption" isCentred>
                  {joinWithDots(
                    ...attendanceStatuses.map(
                      (status) => `${attendanceLetter(status)} = ${t(`records.attendance.${status}`)}`,
                    ),
                  )}
                </Text>
                {ownMarks.length > 0 && (
                  <DestructiveButton
                    label={t('staff.roll.remove', { count: ownMarks.length })}
                    effect={t('staff.removeEffect')}
                    confirmLabel={t('staff.confirmRemoval')}
                    doneText={t('staff.removed')}
                    act={() =>
                      Promise.all(
                        ownMarks.map(({ studentId }) =>
                          api.removeMark({ studentId, date, session: roll.session }),
                        ),
                      )
                    }
                  />
                )}
              </>
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
