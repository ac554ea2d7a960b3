import type { OpenRoll, TodayCategory, TodayEntry } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import UsersIcon from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Monogram, Pill } from '../../components/Badges';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { TabStrip } from '../../components/TabStrip';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { usePages } from '../../hooks/usePages';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { joinWithDots, numberText } from '../../utils/recordText';
import { sessionName, wordsFor } from '../../utils/whereaboutsText';
import { useTodays } from './useTodays';
import { scopeText, type TodayView, todayViews } from './views';

interface Top {
  title: string;
  subtitle: string;
  below: ReactElement;
}

function StudentRow({ studentId, studentName, studentClass, whereabouts, missed }: TodayEntry) {
  const navigation = useNavigation();
  const { school } = useMe();
  const { title, text } = wordsFor(whereabouts, {}, useNow(), school);
  const sessions = missed.map((key) => sessionName(key, school, schoolToday())).join(', ');
  // A lone absence that is the newest fact has been named already.
  const isNamed =
    missed.length === 1 && whereabouts.kind === 'marked' && whereabouts.record.status === 'absent';
  const lines = [
    joinWithDots(studentClass, title),
    text,
    sessions && !isNamed && t('today.missed', { sessions }),
  ];
  return (
    <Row
      leading={<Monogram name={studentName} />}
      title={studentName}
      caption={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Profile', { studentId })}
    />
  );
}

function Students({ category, ...top }: Top & { category: TodayCategory }) {
  return (
    <ListScreen
      {...top}
      pages={useTodays(usePages('listToday', { category }))}
      empty={{ icon: UsersIcon, title: t(`today.none.${category}`), text: t('today.noneText') }}
      renderItem={(entry) => <StudentRow {...entry} />}
    />
  );
}

function OpenRollRow({ kind, name, session, leads, unmarked, size }: OpenRoll) {
  const navigation = useNavigation();
  const { school } = useMe();
  return (
    <Row
      title={name}
      caption={joinWithDots(sessionName(session, school, schoolToday()), leads.join(', '))}
      trailing={
        <Pill
          tone="waiting"
          label={unmarked < size ? t('today.partlyTaken', { unmarked, size }) : t('today.notTaken')}
        />
      }
      onPress={() => navigation.navigate('Roll', { asked: { kind, name, session } })}
    />
  );
}

function OpenRolls(top: Top) {
  return (
    <ListScreen
      {...top}
      pages={useTodays(usePages('listOpenRolls', {}))}
      empty={{ icon: ClipboardCheckIcon, title: t('today.none.openRolls'), text: t('today.noneText') }}
      renderItem={(roll) => <OpenRollRow {...roll} />}
    />
  );
}

/** The names behind each of Home's counts. */
export function TodayScreen({ view: asked }: { view?: TodayView }) {
  const navigation = useNavigation();
  const view = todayViews.find((known) => known === asked) ?? 'absent';
  const counts = useTodays(useResource('getToday', {})).data;
  const tabs = todayViews.map((value) => ({
    value,
    label: t(`today.view.${value}`) + (counts?.[value] ? ` (${numberText(counts[value])})` : ''),
  }));
  const top = {
    title: t('today.title'),
    subtitle: scopeText(useMe(), schoolToday()),
    below: (
      <TabStrip tabs={tabs} value={view} onChange={(next) => navigation.navigate('Today', { view: next })} />
    ),
  };
  return view === 'openRolls' ? <OpenRolls {...top} /> : <Students {...top} category={view} />;
}
