import type { TextKind } from '@pesantren/contract';
import type { Job } from '../platform/jobs';
import { checkInvitation } from './links/invitations/sending';
import { deliverTexts } from './messages/delivery';
import type { SendText } from './messages/gateway';
import type { TextCheck } from './messages/queue';
import { isUrgentTextDue, queueUrgentTexts } from './profile/urgent/texts';

const textChecks: Record<TextKind, TextCheck> = {
  urgent: isUrgentTextDue,
  invitation: checkInvitation,
};

/** Each kind has a schedule of its own, so that neither waits for the other, nor any other job for a gateway. */
export function textLanes(send: SendText): Record<TextKind, { jobs: Job[]; periodMs: number }> {
  const deliver = (kind: TextKind) => deliverTexts(kind, send, textChecks[kind]);
  return {
    urgent: { jobs: [queueUrgentTexts, deliver('urgent')], periodMs: 30_000 },
    invitation: { jobs: [deliver('invitation')], periodMs: 5_000 },
  };
}
