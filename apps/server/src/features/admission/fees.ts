import { feeDueOn } from '@pesantren/contract';
import { found, Refusal } from '../../platform/errors';
import type { PurposeRules } from '../money/purpose';
import { moveApplication } from './moves';
import { lockApplication, lockOwnApplication, updateApplication } from './queries';

export const admissionPurpose: PurposeRules = {
  feature: 'admission',

  async quote(work, _caller, { targetId }) {
    const due = feeDueOn(await lockOwnApplication(work, found(targetId)));
    if (!due?.amount) throw new Refusal('no_fee_due');
    return { amount: due.amount, variant: due.kind, isExclusive: true };
  },

  async settle(work, payment) {
    const application = await lockApplication(work, found(payment.targetId));
    if (!application || feeDueOn(application)?.kind !== payment.variant) return 0;
    if (payment.variant === 'registration')
      await updateApplication(work, application.id, { feePaidAt: work.now });
    else await moveApplication(work, application, 're_registered');
    // The quoted price holds, even if the period's fee has changed since.
    return payment.amount;
  },

  async reverse(work, payment) {
    const id = found(payment.targetId);
    if (payment.variant === 'registration') return updateApplication(work, id, { feePaidAt: null });
    if ((await lockApplication(work, id))?.studentId) throw new Refusal('already_enrolled');
    await updateApplication(work, id, { status: 'accepted', reRegisteredAt: null });
  },
};
