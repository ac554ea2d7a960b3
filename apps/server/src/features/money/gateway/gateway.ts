import { canMovePayment } from '@pesantren/contract';
import type { FastifyInstance } from 'fastify';
import { found } from '../../../platform/errors';
import type { Services } from '../../../platform/services';
import { transact } from '../../../platform/transaction';
import { settlePayment } from '../payments/settle';
import { endCheckout, lockPayment } from '../payments/status';
import type { PaymentRow } from '../purpose';

export interface PaymentGateway {
  /** Asked twice for one payment, it gives the same checkout. `origin` is this server as the payer reached it. */
  openCheckout(
    payment: Pick<PaymentRow, 'id' | 'reference' | 'amount' | 'method' | 'expiresAt'>,
    origin: string,
  ): Promise<{ providerRef: string; checkoutUrl: string }>;
  /** Adds the gateway's own routes, such as a webhook, which report to `applyGatewayEvent`. */
  mount(app: FastifyInstance, services: Services): void;
}

declare module '../../../platform/services' {
  interface Services {
    paymentGateway: PaymentGateway;
  }
}

export const gatewayOutcomes = ['paid', 'failed', 'expired'] as const;

export interface GatewayEvent {
  providerRef: string;
  outcome: (typeof gatewayOutcomes)[number];
}

/** Events may repeat, come late or out of order: one that no longer applies changes nothing. */
export const applyGatewayEvent = (
  services: Services,
  { providerRef, outcome }: GatewayEvent,
): Promise<void> =>
  transact(services, null, async (tx) => {
    const { id } = found(
      await tx.db
        .selectFrom('payments')
        .select('id')
        .where('providerRef', '=', providerRef)
        .executeTakeFirst(),
    );
    const payment = await lockPayment(tx, id);
    if (!canMovePayment(payment.status, outcome)) return;
    await (outcome === 'paid'
      ? settlePayment(tx, services.paymentPurposes, payment)
      : endCheckout(tx, payment, outcome));
  });
