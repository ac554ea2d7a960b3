import { addsToMemorisation, nextExam, nextPassage, type Reciter } from '@pesantren/contract';
import { divisionsIn, mergeSpans, spanOf } from '@pesantren/islamic';
import { useNavigation } from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Pill } from '../../components/Badges';
import { Select } from '../../components/inputs/Select';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { TabStrip } from '../../components/TabStrip';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { recitationIdOf, recitationsIn } from '../../services/queuedRecitations';
import { type OutboxEntry, useEntriesAfter } from '../../stores/outbox';
import { distinctName, joinWithDots, passageText } from '../../utils/recordText';
import { recitationTones } from '../../utils/recordTones';
import { OutboxPrompt } from './OutboxPrompt';
import { type EntryKind, kindChoices, kindFields } from './recitationEntry';
import { GroupTargetRow } from './RecitationTargetScreens';
import { useGroupChoice, useOwnGroups } from './useGroupChoice';
import { NoGroupScreen } from './NoGroupScreen';

const inOrder = <Entry extends { date: string; id?: string }>(entries: Entry[]) =>
  entries.sort((a, b) => a.date.localeCompare(b.date) || (a.id ?? '').localeCompare(b.id ?? ''));

/** Counts what waits on the phone, so that the passages move on without signal too. */
function standingOf(
  { student, latest, spans, exams = [] }: Reciter,
  kind: EntryKind,
  entries: readonly OutboxEntry[],
) {
  const queued = recitationsIn(entries, student.id).map((entry) => ({
    ...entry.recitation,
    id: recitationIdOf(entry),
  }));
  const known = mergeSpans([...spans, ...queued.filter(addsToMemorisation).map(spanOf)]);
  if (kind === 'exam') {
    const waiting = queued.flatMap((entry) =>
      entry.isExam ? divisionsIn('juz', spanOf(entry)).map((juz) => ({ ...entry, juz })) : [],
    );
    const taken = inOrder([...exams, ...waiting]);
    return { last: taken[taken.length - 1], next: nextExam(known, taken) };
  }
  const last = inOrder([...latest, ...queued].filter((entry) => entry.kind === kind && !entry.isExam)).pop();
  return { last, next: nextPassage(kind, last, known) };
}

export function RecitersScreen() {
  const groups = useOwnGroups();
  const navigation = useNavigation();
  const [kind, setKind] = useState<EntryKind>('memorisation');
  const { group, picker } = useGroupChoice(groups.data ?? [], 'recitation', 'halaqah');
  const reciters = useResource('listReciters', group ?? null);
  const entries = useEntriesAfter(reciters.updatedAt);
  const students = reciters.data?.items.map(({ student }) => student) ?? [];

  function renderReciter(reciter: Reciter) {
    const studentId = reciter.student.id;
    const studentName = distinctName(reciter.student, students);
    const { last, next } = standingOf(reciter, kind, entries);
    return (
      <Row
        title={studentName}
        caption={t(last?.grade === 'repeat' ? 'staff.recitation.again' : 'staff.recitation.next', {
          passage: passageText(next),
        })}
        trailing={
          last?.date === schoolToday() && (
            <Pill
              label={joinWithDots(t('common.today'), t(`records.recitationGrade.${last.grade}`))}
              tone={recitationTones[last.grade]}
            />
          )
        }
        onPress={() =>
          navigation.navigate('RecitationForm', {
            studentName,
            recitation: { studentId, ...kindFields(kind), ...next },
          })
        }
      />
    );
  }

  if (!group) return <NoGroupScreen title={t('staff.recitation.title')} groups={groups} />;
  return (
    <ListScreen
      title={t('staff.recitation.title')}
      below={<TabStrip tabs={kindChoices()} value={kind} onChange={setKind} />}
      header={
        <>
          <OutboxPrompt />
          <Select {...picker} />
          {kind === 'memorisation' && reciters.data && (
            <GroupTargetRow group={group} target={reciters.data.target} />
          )}
        </>
      }
      pages={{ ...reciters, data: reciters.data?.items }}
      renderItem={renderReciter}
      empty={{ icon: UsersIcon, title: t('staff.emptyGroup') }}
    />
  );
}
