import type { Contact } from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    /** A student has at most one of each relation. Its name or its phone may be blank. */
    contacts: Contact & { studentId: string };
  }
}
