import type { Notice } from './areas/notices';

/** What the server sends over Socket.IO. An event says what changed; the data comes over REST. */
export interface ServerEvents {
  'student:changed': { studentId: string };
  /** The user's roles, students or identity status. */
  'me:changed': Record<string, never>;
  /** Flags or school settings. */
  'flags:changed': Record<string, never>;
  'notice:new': Notice;
  /** For the permit desk and the gate. */
  'permits:changed': Record<string, never>;
  'permit:late': { studentId: string; permitId: string };
  'announcement:new': { id: string };
  /** Edited or withdrawn. */
  'announcement:changed': { id: string };
  'payment:update': { id: string; status: string };
  /** Bills, accounts or withdrawal requests that the user can read. */
  'money:changed': Record<string, never>;
}
