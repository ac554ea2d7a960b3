import helmet from '@fastify/helmet';
import { field, shape } from '@pesantren/contract';
import type { FastifyInstance } from 'fastify';
import { createHmac } from 'node:crypto';
import { found, Refusal, validated } from '../../../platform/errors';
import { readSchoolState } from '../../../platform/schoolState';
import type { Secrets } from '../../../platform/secrets';
import type { Services } from '../../../platform/services';
import { checkoutPage } from './checkoutPage';
import { applyGatewayEvent, gatewayOutcomes, type PaymentGateway } from './gateway';

const pageParams = shape.object({ providerRef: field.token });
const commandParams = shape.object({ providerRef: field.token, outcome: shape.oneOf(gatewayOutcomes) });

const contentSecurityPolicy = {
  useDefaults: false,
  directives: { 'default-src': ["'none'"], 'style-src': ["'unsafe-inline'"], 'form-action': ["'self'"] },
};

async function serveCheckout(pages: FastifyInstance, services: Services): Promise<void> {
  const { db } = services;
  await pages.register(helmet, { contentSecurityPolicy, strictTransportSecurity: false });
  // The demo's buttons are forms without fields.
  pages.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, _body, done) => done(null),
  );

  pages.get('/:providerRef', async (request, reply) => {
    const { providerRef } = validated(pageParams, request.params);
    const payment = found(
      await db
        .selectFrom('payments')
        .innerJoin('users', 'users.id', 'payments.userId')
        .selectAll('payments')
        .select('language')
        .where('providerRef', '=', providerRef)
        .executeTakeFirst(),
    );
    const destinations = await db.selectFrom('paymentDestinations').selectAll().execute();
    const destination = destinations.find(({ method }) => method === payment.method) ?? destinations[0];
    return reply
      .header('cache-control', 'no-store')
      .type('text/html; charset=utf-8')
      .send(checkoutPage(await readSchoolState(db), payment, destination));
  });

  pages.post('/:providerRef/:outcome', async (request, reply) => {
    if (!(await readSchoolState(db)).isDemo)
      throw new Refusal('forbidden', { message: 'Only the finance desk can confirm a payment.' });
    const event = validated(commandParams, request.params);
    await applyGatewayEvent(services, event);
    return reply.redirect(`/checkout/${event.providerRef}`, 303);
  });
}

/** The system browser has no sign-in, so the address itself is the secret. */
export const checkoutRefOf = (secrets: Secrets, paymentId: string): string =>
  createHmac('sha256', secrets.key('checkout')).update(paymentId).digest('base64url');

/** No vendor: a page shows the school's account and a reference, and the finance desk confirms the transfer. */
export const localGateway = (secrets: Secrets): PaymentGateway => ({
  async openCheckout({ id }, origin) {
    const providerRef = checkoutRefOf(secrets, id);
    return { providerRef, checkoutUrl: `${origin}/checkout/${providerRef}` };
  },
  mount: (app, services) =>
    void app.register((pages) => serveCheckout(pages, services), { prefix: '/checkout' }),
});
