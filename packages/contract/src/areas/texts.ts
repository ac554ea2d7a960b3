import { adminsOnly, endpoint } from '../core/endpoint';
import { id, instant, label, page, paging, phone } from '../core/fields';
import { boolean, type Infer, integer, list, nullable, object, oneOf, optional } from '../core/schema';
import { textCauses, textKinds, textStatuses, urgentTopics } from '../rules/textMessages';

/** Among the school's settings. Each message costs the school money. */
export const textSettingFields = {
  urgentTexts: boolean,
  urgentTextsPerDay: integer(1, 20_000),
  invitationsPerDay: integer(1, 20_000),
  /** A gateway sends in order of arrival, so invitations that pile up there would hold up sign-in codes. */
  invitationsPerMinute: integer(1, 600),
};
export const textSettings = object(textSettingFields);
export type TextSettings = Infer<typeof textSettings>;

export const textSettingsOf = ({
  urgentTexts = true,
  urgentTextsPerDay = 500,
  invitationsPerDay = 3000,
  invitationsPerMinute = 60,
}: Partial<TextSettings>): TextSettings => ({
  urgentTexts,
  urgentTextsPerDay,
  invitationsPerDay,
  invitationsPerMinute,
});

/** Never with its words, which can hold a link code. */
const textMessage = object({
  id,
  kind: oneOf(textKinds),
  topic: nullable(oneOf(urgentTopics)),
  phone,
  /** Null for a contact from the roster. */
  userName: nullable(label),
  studentNames: list(label),
  status: oneOf(textStatuses),
  /** Of the failure, or of the last try of one that still waits. */
  cause: nullable(oneOf(textCauses)),
  httpStatus: nullable(integer()),
  createdAt: instant,
  settledAt: nullable(instant),
});
export type TextMessage = Infer<typeof textMessage>;

export const textEndpoints = {
  listTexts: endpoint({
    summary: 'The urgent texts and invitations of the last 90 days, latest first, with what became of each',
    method: 'GET',
    path: '/texts',
    access: adminsOnly,
    reads: ['texts', 'users', 'roster'],
    input: object({ kind: optional(oneOf(textKinds)), status: optional(oneOf(textStatuses)), ...paging }),
    output: page(textMessage),
  }),
  getTextTotals: endpoint({
    summary: "Today's sent texts, and the urgent ones of the last 24 hours that the gateway has not taken",
    method: 'GET',
    path: '/texts/totals',
    access: adminsOnly,
    reads: ['texts', 'users'],
    input: object({}),
    output: object({ urgentToday: integer(), invitationsToday: integer(), urgentUnsent: integer() }),
  }),
};
