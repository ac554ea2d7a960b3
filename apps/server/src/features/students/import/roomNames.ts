import { groupNameKey, isEnrolled, limits } from '@pesantren/contract';
import { groupBy } from '../../../platform/groupBy';
import { cellsOf } from './rosterColumns';
import type { RosterValues } from './rosterValues';
import type { RowReader } from './rowReader';
import type { RosterStudent } from './storedRoster';
import type { Table } from './table';

interface Bed {
  dorm: string;
  room: string;
}

function dormsByRoom(beds: readonly Bed[]): (room: string) => Set<string> {
  const named = beds.filter(({ dorm, room }) => dorm && room);
  const byRoom = new Map(
    [...groupBy(named, ({ room }) => groupNameKey(room))].map(([key, inRoom]) => [
      key,
      new Set(inRoom.map(({ dorm }) => groupNameKey(dorm))),
    ]),
  );
  return (room) => byRoom.get(groupNameKey(room)) ?? new Set();
}

function bedsIn(table: Table): Bed[] {
  const dorms = cellsOf(table, table.byKind.dorm);
  return cellsOf(table, table.byKind.room).map((room, index) => ({ room, dorm: dorms[index] ?? '' }));
}

/**
 * Groups go by name, so Kamar 1 of the boys' dorm and Kamar 1 of the girls' would share a roll and a musyrif.
 * Such a room gets its dorm's name in front, unless that dorm already has it under the plain name.
 */
export function roomNamer(tables: readonly Table[], stored: readonly RosterStudent[]) {
  const residents = stored.filter((student) => isEnrolled(student) || student.status === 'incoming');
  const listed = new Set(
    tables.flatMap((table) => cellsOf(table, table.byKind.name)).map((name) => groupNameKey(name)),
  );
  const [inSchool, inFile, leftOut] = [
    dormsByRoom(residents),
    dormsByRoom(tables.flatMap(bedsIn)),
    dormsByRoom(residents.filter(({ name }) => !listed.has(groupNameKey(name)))),
  ];
  const remarked = new Set<string>();

  return (row: RowReader, values: RosterValues): RosterValues => {
    const { room, dorm } = values;
    if (!room || !dorm) return values;
    const fullName = `${dorm} ${room}`.slice(-limits.nameLength).trim();
    if (inSchool(fullName).size) return { ...values, room: fullName };
    const ownDorm = groupNameKey(dorm);
    const isShared = [...inFile(room), ...leftOut(room)].some((other) => other !== ownDorm);
    if (!isShared || inSchool(room).has(ownDorm)) return values;
    if (!remarked.has(groupNameKey(fullName)))
      row.warn('room_in_two_dorms', { value: room, other: fullName });
    remarked.add(groupNameKey(fullName));
    return { ...values, room: fullName };
  };
}
