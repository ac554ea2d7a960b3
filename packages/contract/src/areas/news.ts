import { adminsOnly, endpoint } from '../core/endpoint';
import { created, date, done, id, instant, label, page, paging } from '../core/fields';
import { limits } from '../core/limits';
import { boolean, Fault, type Infer, nullable, object, oneOf, optional, refine, text } from '../core/schema';

export const announcementTypes = ['announcement', 'news', 'schedule'] as const;
export type AnnouncementType = (typeof announcementTypes)[number];

const wording = { type: oneOf(announcementTypes), title: label, body: text(limits.articleLength) };
const written = { ...wording, eventDate: optional(nullable(date)) };

function datedIfSchedule<T extends { type: AnnouncementType; eventDate?: string | null }>(item: T): T {
  if (item.type === 'schedule' && !item.eventDate) throw new Fault('required', { field: 'eventDate' });
  return item;
}

const announcement = object({
  id,
  ...wording,
  eventDate: nullable(date),
  push: boolean,
  publishedAt: instant,
  editedAt: nullable(instant),
});
export type Announcement = Infer<typeof announcement>;

export const newsEndpoints = {
  listNews: endpoint({
    summary: 'Announcements, news and schedules with their whole text, latest first',
    method: 'GET',
    path: '/news',
    access: 'signedIn',
    feature: 'news',
    reads: ['news'],
    input: object({ type: optional(wording.type), ...paging }),
    output: page(announcement),
  }),
  getAnnouncement: endpoint({
    summary: 'One item of the news feed',
    method: 'GET',
    path: '/news/:id',
    access: 'signedIn',
    feature: 'news',
    reads: ['news'],
    input: object({ id }),
    output: announcement,
  }),
  publishAnnouncement: endpoint({
    summary: "Publish to the news feed; `push` also puts a notice in every reader's inbox",
    method: 'POST',
    path: '/news',
    idempotent: true,
    access: adminsOnly,
    feature: 'news',
    changes: ['news'],
    input: refine(object({ ...written, push: optional(boolean) }), datedIfSchedule),
    output: created,
  }),
  editAnnouncement: endpoint({
    summary: 'Correct a published item, without notifying anyone again',
    method: 'PUT',
    path: '/news/:id',
    access: adminsOnly,
    feature: 'news',
    changes: ['news'],
    input: refine(object({ id, ...written }), datedIfSchedule),
    output: done,
  }),
  withdrawAnnouncement: endpoint({
    summary: 'Remove an item from the feed and from every inbox',
    method: 'DELETE',
    path: '/news/:id',
    access: adminsOnly,
    feature: 'news',
    changes: ['news'],
    input: object({ id }),
    output: done,
  }),
};
