import type { Ddl } from '../platform/db/ddl';

export async function createAdmissionTables({ table, index }: Ddl): Promise<void> {
  const fileId = 'text unique references files on delete cascade';

  await table('identityPhotos', { userId: 'text primary key references users', fileId, uploadedAt: 'text' });
  await table('identityClaims', {
    id: 'text primary key',
    userId: 'text unique references users',
    card: 'text',
    sealedNumber: 'blob?',
    numberHash: 'text?',
    submittedAt: 'text',
    decidedAt: 'text?',
    reason: 'text',
  });
  await index('identityClaims', ['numberHash']);
  await index('identityClaims', ['decidedAt', 'id']);

  await table('admissionPeriods', {
    id: 'text primary key',
    year: 'integer',
    opensAt: 'text',
    closesAt: 'text',
    fee: 'integer',
    reRegisterFee: 'integer',
    information: 'text',
  });
  await table('applications', {
    id: 'text primary key',
    periodId: 'text references "admissionPeriods"',
    userId: 'text references users',
    applicantName: 'text',
    birthDate: 'text',
    gender: 'text',
    relation: 'text',
    priorSchool: 'text',
    address: 'text',
    status: 'text',
    note: 'text',
    submittedAt: 'text?',
    feePaidAt: 'text?',
    selectionAt: 'text?',
    decidedAt: 'text?',
    reRegisteredAt: 'text?',
    studentId: 'text? references students on delete set null',
  });
  await index('applications', ['userId', 'id']);
  await index('applications', ['periodId', 'applicantName', 'id']);
  await table(
    'applicationDocuments',
    { applicationId: 'text references applications', kind: 'text', fileId },
    { key: ['applicationId', 'kind'] },
  );

  await table('donationPrograms', {
    id: 'text primary key',
    title: 'text',
    description: 'text',
    target: 'integer',
    collected: 'integer check (collected >= 0)',
    endsAt: 'text',
    active: 'integer',
  });
}
