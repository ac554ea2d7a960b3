import type { Passing } from '@pesantren/contract';
import { useMemo } from 'react';
import { useMe } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { useResource } from '../../../hooks/useResource';
import { serverNow } from '../../../services/clock';
import { enqueue, newEntryId } from '../../../services/sendQueue';
import { entriesAfter, useOutbox } from '../../../stores/outbox';
import { sortIntoLists, type Trip, tripsOf } from './trips';

/** The gate's lists, as they stand with this phone's taps. */
export function useGate() {
  const resource = useResource('getGateList', {});
  const { data, updatedAt } = resource;
  const { entries } = useOutbox();
  const now = useNow();
  const { timeZone } = useMe().school;
  const trips = useMemo(
    () =>
      data &&
      tripsOf(
        data,
        entriesAfter(entries, updatedAt).flatMap((entry) => (entry.kind === 'gate' ? entry.passings : [])),
      ),
    [data, entries, updatedAt],
  );
  return { resource, now, lists: trips && sortIntoLists(trips, now, timeZone) };
}

export type NamedPassing = Passing & { studentName: string };
type Passer = Pick<Trip, 'studentId' | 'permitId' | 'name'>;

export const passingOf = (
  { studentId, permitId, name }: Passer,
  direction: Passing['direction'],
  passed = { id: newEntryId(), at: serverNow() },
): NamedPassing => ({ studentId, permitId, studentName: name, direction, ...passed });

export const queuePassings = (passings: NamedPassing[]) => enqueue({ kind: 'gate', passings });

export const undoPassings = (passings: NamedPassing[]) =>
  queuePassings(passings.map((passing) => ({ ...passing, isUndone: true })));
