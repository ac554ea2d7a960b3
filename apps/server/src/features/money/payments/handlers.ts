import { paymentEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import { wholeList } from '../../../platform/db/paging';
import { found } from '../../../platform/errors';
import { writeIfVerified, writeWithPin } from '../guard';
import { openCheckout, startPayment } from './create';
import { ownCheckouts, paidByOrFor, readPayment, readPayments, selectPayments } from './queries';
import { endCheckout, lockPayment } from './status';

export const paymentHandlers: HandlersFor<typeof paymentEndpoints> = {
  async createPayment(call) {
    const { id } = await writeIfVerified(call, async (tx) => ({
      id: (await startPayment(tx, call.services.paymentPurposes, call.caller, call.input)).id,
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
    write(async (tx) => {
      const payment = await lockPayment(tx, input.id);
      found((await ownCheckouts({ ...tx, caller }, [payment.id]))[0]);
      if (payment.status !== 'cancelled') await endCheckout(tx, payment, 'cancelled');
    }),

  listPaymentDestinations: ({ db }) =>
    db.selectFrom('paymentDestinations').selectAll().orderBy('method').execute().then(wholeList),

  setPaymentDestination: (call) =>
    writeWithPin(call, async (tx) => {
      const { method, provider, accountNumber } = call.input;
      await tx.db
        .insertInto('paymentDestinations')
        .values(call.input)
        .onConflict((conflict) => conflict.column('method').doUpdateSet(call.input))
        .execute();
      await audit(tx, { action: 'destination.set', detail: { method, provider, accountNumber } });
    }),

  removePaymentDestination: ({ input, write }) =>
    write(async (tx) => {
      await tx.db.deleteFrom('paymentDestinations').where('method', '=', input.method).execute();
      await audit(tx, { action: 'destination.removed', detail: input });
    }),
};
