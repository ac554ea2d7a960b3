import type {
  AdmissionPeriod,
  Application,
  DocumentKind,
  DonationProgram,
  IdentityCard,
} from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    /** Kept only until the decision. Deleting the file deletes this row. */
    identityPhotos: { userId: string; fileId: string; uploadedAt: string };
    /** A user's latest submission. */
    identityClaims: {
      id: string;
      userId: string;
      card: IdentityCard;
      /** Encrypted. Null once rejected. */
      sealedNumber: Buffer | null;
      /** A keyed hash, to find the same number on another account. */
      numberHash: string | null;
      submittedAt: string;
      decidedAt: string | null;
      reason: string;
    };
    admissionPeriods: AdmissionPeriod;
    applications: Omit<Application, 'period' | 'guardianName' | 'guardianPhone' | 'documents' | 'paidFees'>;
    /** Deleting the file deletes this row. */
    applicationDocuments: { applicationId: string; kind: DocumentKind; fileId: string };
    donationPrograms: Omit<DonationProgram, 'active'> & { active: number };
  }
}
