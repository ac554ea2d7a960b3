import type { Ddl } from '../platform/db/ddl';

export async function createMoneyTables({ table, index }: Ddl): Promise<void> {
  await table('payments', {
    id: 'text primary key',
    userId: 'text? references users',
    purpose: 'text',
    amount: 'integer check (amount > 0)',
    method: 'text',
    status: 'text',
    reference: 'text unique',
    providerRef: 'text? unique',
    checkoutUrl: 'text?',
    targetId: 'text?',
    subject: 'text',
    variant: 'text',
    studentId: 'text? references students',
    appliedAmount: 'integer check ("appliedAmount" >= 0)',
    refundAmount: 'integer check ("refundAmount" >= 0)',
    refundedAt: 'text?',
    note: 'text',
    createdAt: 'text',
    expiresAt: 'text',
    paidAt: 'text?',
  });
  await index('payments', ['userId', 'id']);
  await index('payments', ['studentId', 'id']);
  await index('payments', ['status', 'id']);
  await index('payments', ['targetId']);
  await index('payments', ['paidAt']);
  await index('payments', ['refundedAt', 'id'], { where: '"refundAmount" > 0' });
}
