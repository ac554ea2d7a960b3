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
  for (const column of ['userId', 'studentId', 'status'])
    await index('payments', [column, 'createdAt', 'id']);
  await index('payments', ['createdAt', 'id']);
  await index('payments', ['targetId', 'id']);
  await index('payments', ['targetId', 'userId', 'createdAt', 'id']);
  await index('payments', ['paidAt']);
  await index('payments', ['refundedAt', 'id'], { where: '"refundAmount" > 0' });

  await table('paymentDestinations', {
    method: 'text primary key',
    provider: 'text',
    accountNumber: 'text',
    accountName: 'text',
  });
  await table(
    'idempotencyKeys',
    { userId: 'text references users', key: 'text', fingerprint: 'text', result: 'text', createdAt: 'text' },
    { key: ['userId', 'key'] },
  );
  await index('idempotencyKeys', ['createdAt']);

  await table('tuitionRates', {
    studentId: 'text primary key references students',
    amount: 'integer check (amount >= 0)',
  });
  await table('bills', {
    id: 'text primary key',
    studentId: 'text references students',
    period: 'text',
    amount: 'integer check (amount > 0)',
    dueDate: 'text',
    status: 'text',
    paymentId: 'text? references payments',
  });
  await index('bills', ['period', 'studentId'], { unique: true, where: "status <> 'void'" });
  await index('bills', ['studentId', 'period']);
  await index('bills', ['status', 'dueDate']);
  await index('bills', ['paymentId']);
  await table(
    'paymentBills',
    { paymentId: 'text references payments', billId: 'text references bills' },
    { key: ['paymentId', 'billId'] },
  );

  await table('accounts', {
    id: 'text primary key',
    studentId: 'text references students',
    type: 'text',
    balance: 'integer check (balance >= 0)',
    entryCount: 'integer',
    status: 'text',
    frozenReason: 'text',
    dailyWithdrawLimit: 'integer',
  });
  await index('accounts', ['studentId', 'type'], { unique: true });
  await table(
    'transactions',
    {
      accountId: 'text references accounts',
      position: 'text',
      id: 'text unique',
      moveId: 'text',
      kind: 'text',
      amount: 'integer check (amount > 0)',
      balanceAfter: 'integer check ("balanceAfter" >= 0)',
      paymentId: 'text? references payments',
      reversesId: 'text? unique',
      note: 'text',
      createdAt: 'text',
    },
    { key: ['accountId', 'position'] },
  );
  await index('transactions', ['moveId']);
  await table('withdrawRequests', {
    id: 'text primary key',
    accountId: 'text references accounts',
    amount: 'integer check (amount > 0)',
    status: 'text',
    requestedBy: 'text references users',
    decisionNote: 'text',
    createdAt: 'text',
    paidAt: 'text?',
  });
  await index('withdrawRequests', ['accountId', 'id']);
  await index('withdrawRequests', ['status', 'id']);
}
