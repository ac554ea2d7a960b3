import type { Announcement } from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    announcements: Omit<Announcement, 'push'> & { push: 0 | 1 };
  }
}
