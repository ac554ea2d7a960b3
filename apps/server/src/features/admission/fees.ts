import { feeDueOn } from '@pesantren/contract';
import { found, Refusal } from '../../platform/errors';
import type { PurposeRules } from '../money/purpose';
import { moveApplication } from './moves';
import { lockApplication, lockOwnApplication, updateApplication } from './queries';

export const admissionPurpose: PurposeRules = {
  feature: 'admission',

  async quote(tx, _caller, { targetId }) {
    const due = feeDueOn(await lockOwnApplication(tx, found(targetId)));
    if (!due?.amount) throw new Refusal('no_fee_due');
    return { amount: due.amount, variant: due.kind, isExclusive: true };
  },

  async settle(tx, payment) {
    const application = await lockApplication(tx, found(payment.targetId));
    if (!application || feeDueOn(application)?.kind !== payment.variant) return 0;
    if (payment.variant === 'registration')
      await updateApplication(tx, application.id, { feePaidAt: tx.now });
    else await moveApplication(tx, application, 're_registered');
    // The quoted price holds, even if the period's fee has changed since.
    return payment.amount;
  },

  async reverse(tx, payment) {
    const id = found(payment.targetId);
    if (payment.variant === 'registration') return updateApplication(tx, id, { feePaidAt: null });
    if ((await lockApplication(tx, id))?.studentId) throw new Refusal('already_enrolled');
    await updateApplication(tx, id, { status: 'accepted', reRegisteredAt: null });
  },
};
