import type { Notice } from './areas/notices';
import { type Topic } from './core/topics';

/** What the server sends over Socket.IO. An event says what changed; the data comes over REST. */
export interface ServerEvents {
  'student:changed': { studentId: string; topic: Topic };
  /** Something that is about no student, or about many. */
  'data:changed': { topic: Topic };
  /** The user's roles, students or identity status. */
  'me:changed': Record<string, never>;
  /** Flags or school settings. */
  'flags:changed': Record<string, never>;
  'notice:new': Notice;
  'permit:late': { studentId: string; permitId: string };
  'announcement:new': { id: string };
  'payment:update': { id: string; status: string };
}
