/** Sign-in codes are not among them: those are sent at once and never stored. */
export const textKinds = ['urgent', 'invitation'] as const;
export type TextKind = (typeof textKinds)[number];

/** `sent` means that the gateway took it. `cancelled` was no longer true or wanted when its turn came. */
export const textStatuses = ['waiting', 'sent', 'failed', 'cancelled'] as const;
export type TextStatus = (typeof textStatuses)[number];

/** Why a text has not gone out. */
export const textCauses = [
  /** No connection to the gateway. */
  'unreachable',
  /** The gateway got the request and never answered, so the text may have gone out. */
  'no_answer',
  /** An HTTP status other than 2xx. */
  'refused',
  /** A 2xx answer that does not look like success. */
  'error_answer',
  'daily_cap',
  /** It waited too long, as when the server was down. */
  'too_late',
  /** The server runs with `--log-codes`. */
  'no_gateway',
] as const;
export type TextCause = (typeof textCauses)[number];

/** What an urgent text is about. */
export const urgentTopics = ['overdue', 'referred', 'home', 'absence'] as const;
export type UrgentTopic = (typeof urgentTopics)[number];
