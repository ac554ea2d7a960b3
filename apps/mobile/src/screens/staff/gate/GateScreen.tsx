import { useNavigation } from '@react-navigation/native';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { Select } from '../../../components/inputs/Select';
import { Grid } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useListSearch } from '../../../hooks/useListSearch';
import { t } from '../../../locales/translate';
import { space } from '../../../theme';
import { joinWithDots } from '../../../utils/recordText';
import { OutboxPrompt } from '../OutboxPrompt';
import { type GroupingKind, kindsIn, matching, type Section, sectionsOf } from './sections';
import { DueRow, PassedRow, sectionName, SectionRow } from './TripRows';
import { type GateListName, gateLists, lastPassing, type Trip } from './trips';
import { type NamedPassing, passingOf, queuePassings, undoPassings, useGate } from './useGate';

const NAMES_SHOWN = 3;
const EVERY_GROUP = '*';

const namesText = (names: string[]) =>
  `${names.slice(0, NAMES_SHOWN).join(', ')}${names.length > NAMES_SHOWN ? ', …' : ''}`;

const passedAt = (trip: Trip) => Date.parse(trip[lastPassing(trip)]?.at ?? '');

/** A tap on a row only ticks it, so one that lands on a row that has just moved lets nobody through. */
export function GateScreen() {
  const navigation = useNavigation();
  const { resource, lists, now } = useGate();
  const [list, setList] = useState<GateListName>('out');
  const [askedKind, setKind] = useState<GroupingKind>();
  const [askedGroup, setGroup] = useState(EVERY_GROUP);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [justMoved, setJustMoved] = useState<NamedPassing[]>([]);
  const { search, header, empty } = useListSearch({
    icon: DoorOpenIcon,
    title: t(`gate.none.${list}`),
    text: t(`gate.noneHint.${list}`),
  });

  const trips = lists?.[list] ?? [];
  const kinds = kindsIn(Object.values(lists ?? {}).flat());
  const kind = kinds.find((one) => one === askedKind) ?? kinds[0] ?? 'class';
  const sections = sectionsOf(matching(trips, search), kind);
  const group = sections.find(({ name }) => name === askedGroup);
  const shown = group ? [group] : sections;
  const rows: (Section | Trip)[] =
    list === 'passed'
      ? shown.flatMap((section) => section.trips).sort((a, b) => passedAt(b) - passedAt(a))
      : shown.flatMap((section) => [section, ...section.trips]);
  const chosen = trips.filter(({ key }) => ticked.has(key));

  function tick(some: Trip[], isTicked: boolean) {
    const keys = new Set(ticked);
    for (const { key } of some) keys[isTicked ? 'add' : 'delete'](key);
    setTicked(keys);
  }

  function show(wanted: GateListName) {
    setList(wanted);
    setTicked(new Set());
    setJustMoved([]);
  }

  const move = useAction((direction: 'in' | 'out') => {
    const passings = chosen.map((trip) => passingOf(trip, direction));
    setTicked(new Set());
    setJustMoved(passings);
    return queuePassings(passings);
  });

  function renderRow(row: Section | Trip) {
    if ('trips' in row) return <SectionRow section={row} ticked={ticked} tick={tick} />;
    if (list === 'passed')
      return <PassedRow trip={row} now={now} onPress={() => navigation.navigate('GateTrip', row)} />;
    return (
      <View style={{ paddingLeft: space.l }}>
        <DueRow trip={row} now={now} ticked={ticked} tick={tick} />
      </View>
    );
  }

  return (
    <ListScreen
      title={t('gate.title')}
      below={
        <TabStrip
          tabs={gateLists.map((value) => ({
            value,
            label: `${t(`gate.list.${value}`)} ${lists?.[value].length ?? ''}`.trim(),
          }))}
          value={list}
          onChange={show}
        />
      }
      header={
        <>
          <OutboxPrompt refusedOnly />
          {header}
          <Grid>
            {kinds.length > 1 && (
              <Select
                label={t('gate.groupBy')}
                choices={kinds.map((value) => ({ value, label: t(`records.groupKind.${value}`) }))}
                value={kind}
                onChange={setKind}
              />
            )}
            <Select
              label={t(`records.groupKind.${kind}`)}
              choices={[
                { value: EVERY_GROUP, label: t('gate.everyGroup') },
                ...sections.map((section) => ({
                  value: section.name,
                  label: `${sectionName(section)} (${section.trips.length})`,
                })),
              ]}
              value={group?.name ?? EVERY_GROUP}
              onChange={setGroup}
            />
          </Grid>
        </>
      }
      pages={{ ...resource, data: lists && rows }}
      empty={empty}
      renderItem={renderRow}
      footer={
        list !== 'passed' && (
          <>
            {chosen.length > 0 ? (
              <Text variant="caption" isCentred>
                {namesText(chosen.map(({ name }) => name))}
              </Text>
            ) : (
              justMoved.length > 0 && (
                <DestructiveButton
                  kind="plain"
                  label={t('gate.undoLast', { count: justMoved.length })}
                  effect={`${namesText(justMoved.map(({ studentName }) => studentName))}. ${t('gate.undoEffect')}`}
                  confirmLabel={t('gate.confirmUndo')}
                  act={() => undoPassings(justMoved).then(() => setJustMoved([]))}
                />
              )
            )}
            <Button
              label={joinWithDots(
                t(list === 'out' ? 'staff.permit.checkOut' : 'staff.permit.checkIn'),
                chosen.length > 0 && t('staff.studentCount', { count: chosen.length }),
              )}
              disabled={!chosen.length}
              onPress={() => move.run(list)}
            />
          </>
        )
      }
    />
  );
}
