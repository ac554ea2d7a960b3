import { paymentEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import { wholeList } from '../../../platform/db/paging';
import { Refusal } from '../../../platform/errors';
import { onceVerified, onceWithPin } from '../guard';
import { openCheckout, startPayment } from './create';
import { paidByOrFor, readPayment, readPayments, selectPayments } from './queries';
import { endCheckout, lockPayment } from './status';

export const paymentHandlers: HandlersFor<typeof paymentEndpoints> = {
  async createPayment(call) {
    const { id } = await onceVerified(call, async (work) => ({
      id: (await startPayment(work, call.caller, call.input)).id,
    }));
    await openCheckout(call, id);
    return readPayment(call, id);
  },

  listPayments(call) {
    const { purpose, targetId } = call.input;
    const payments = selectPayments(call.db)
      .where(paidByOrFor(call))
      .where((eb) => eb.and({ purpose, targetId }));
    return readPayments(call, payments, call.input);
  },

  getPayment: (call) => readPayment(call, call.input.id),

  cancelPayment: ({ caller, input, write }) =>
    write(async (work) => {
      const payment = await lockPayment(work, input.id);
      if (payment.userId !== caller.id) throw new Refusal('not_found');
      if (payment.status !== 'cancelled') await endCheckout(work, payment, 'cancelled');
    }),

  listPaymentDestinations: ({ db }) =>
    db.selectFrom('paymentDestinations').selectAll().orderBy('method').execute().then(wholeList),

  setPaymentDestination: (call) =>
    onceWithPin(call, async (work) => {
      const { method, provider, accountNumber } = call.input;
      await work.db
        .insertInto('paymentDestinations')
        .values(call.input)
        .onConflict((conflict) => conflict.column('method').doUpdateSet(call.input))
        .execute();
      await audit(work, { action: 'destination.set', detail: { method, provider, accountNumber } });
    }),

  removePaymentDestination: ({ input, write }) =>
    write(async (work) => {
      await work.db.deleteFrom('paymentDestinations').where('method', '=', input.method).execute();
      await audit(work, { action: 'destination.removed', detail: input });
    }),
};
