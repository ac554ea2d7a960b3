import {
  addsToMemorisation,
  nextPassage,
  type RecitationKind,
  recitationKinds,
  type Reciter,
} from '@pesantren/contract';
import { mergeSpans, spanOf } from '@pesantren/islamic';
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
import { type OutboxEntry, useEntriesAfter } from '../../stores/outbox';
import { distinctName, joinWithDots, passageText } from '../../utils/recordText';
import { recitationTones } from '../../utils/recordTones';
import { OutboxPrompt } from './OutboxPrompt';
import { useGroupChoice, useOwnGroups } from './useGroupChoice';
import { NoGroupScreen } from './NoGroupScreen';

/** Counts what waits on the phone, so that the passages move on without signal too. */
function standingOf(
  { student, latest, spans }: Reciter,
  kind: RecitationKind,
  entries: readonly OutboxEntry[],
) {
  const queued = entries.flatMap((entry) =>
    entry.kind === 'recitation' && entry.recitation.studentId === student.id ? entry.recitation : [],
  );
  const last = [...latest, ...queued]
    .filter((recitation) => recitation.kind === kind)
    .sort((a, b) => a.date.localeCompare(b.date))
    .pop();
  const known = mergeSpans([...spans, ...queued.filter(addsToMemorisation).map(spanOf)]);
  return { last, next: nextPassage(kind, last, known) };
}

export function RecitersScreen() {
  const groups = useOwnGroups();
  const navigation = useNavigation();
  const [kind, setKind] = useState<RecitationKind>('memorisation');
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
          navigation.navigate('RecitationForm', { studentName, recitation: { studentId, kind, ...next } })
        }
      />
    );
  }

  if (!group) return <NoGroupScreen title={t('staff.recitation.title')} groups={groups} />;
  return (
    <ListScreen
      title={t('staff.recitation.title')}
      below={
        <TabStrip
          tabs={recitationKinds.map((value) => ({ value, label: t(`records.recitationKind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      }
      header={
        <>
          <OutboxPrompt />
          <Select {...picker} />
        </>
      }
      pages={{ ...reciters, data: reciters.data?.items }}
      renderItem={renderReciter}
      empty={{ icon: UsersIcon, title: t('staff.emptyGroup') }}
    />
  );
}
