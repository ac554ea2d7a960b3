import type { OutboxEntry } from '../stores/outbox';
import { backgroundApi } from './api';

export type QueuedRecitation = Extract<OutboxEntry, { kind: 'recitation' }>;

export const recitationsIn = (entries: readonly OutboxEntry[], studentId: string): QueuedRecitation[] =>
  entries.flatMap((entry) =>
    entry.kind === 'recitation' && entry.recitation.studentId === studentId ? entry : [],
  );

/** The id that the server knows it by, which a correction keeps. */
export const recitationIdOf = ({ id, corrects }: QueuedRecitation): string => corrects ?? id;

export async function postRecitation(entry: QueuedRecitation): Promise<void> {
  const recitation = { ...entry.recitation, id: recitationIdOf(entry) };
  await backgroundApi.addRecitation(recitation);
  // The first version may have arrived although its reply did not, and then adding changes nothing.
  if (entry.corrects) await backgroundApi.correctRecitation(recitation);
}
