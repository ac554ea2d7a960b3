const MEGABYTE = 1024 * 1024;

export const limits = {
  jsonBytes: MEGABYTE,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  /** A photo is shrunk to this on its longer side, which keeps the small print of a family card readable. */
  photoEdgePixels: 2_000,
  photosPerActivity: 3,
  activityPhotoBytes: 250_000,
  thumbnailBytes: 20_000,
  pdfBytes: 20 * MEGABYTE,
  /** The packed lists of a PDF's objects, which cleaning unpacks. Pages and pictures stay packed. */
  pdfUnpackedBytes: 100 * MEGABYTE,
  /** A class's report cards together, as one PDF for printing. */
  classPdfBytes: 60 * MEGABYTE,
  importBytes: 10 * MEGABYTE,
  importUnpackedBytes: 100 * MEGABYTE,
  importRows: 50_000,
  importGrades: 100_000,
  nameLength: 120,
  textLength: 5_000,
  /** A teacher’s word on a score or a recitation. Fifteen come with every profile. */
  commentLength: 500,
  articleLength: 50_000,
  amountRupiah: 1_000_000_000,
  pageRows: 100,
  batchRows: 1_000,
  /** A list that has an entry for each student and cannot be split, such as files to match. */
  wholeSchoolRows: 5_000,
  /** Retired ones included. */
  subjects: 300,
  healthNoteLength: 300,
  /** About one student: from the clinic, and again from the family. */
  healthNotesPerSource: 10,
  illnessDaysAhead: 180,
  guardiansPerStudent: 4,
  applicationsPerPeriod: 10,
  /** One account's documents in a period, not counting applications that the selection has taken up. */
  documentBytesPerAccount: 25 * MEGABYTE,
  /** The documents of all the school's drafts and unpaid applications. */
  unpaidDocumentBytes: 2048 * MEGABYTE,
  /** Of one guardian for one student, cancelled ones included. */
  permitRequestsPerDay: 10,
  /** Of one guardian for one student. */
  waitingPermits: 10,
  /** Through one endpoint, by an account without a staff role. */
  changesPerDay: 100,
} as const;
