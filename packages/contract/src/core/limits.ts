const MEGABYTE = 1024 * 1024;

export const limits = {
  jsonBytes: MEGABYTE,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  /** A photo is shrunk to this on its longer side, which keeps the small print of a family card readable. */
  photoEdgePixels: 2_000,
  pdfBytes: 20 * MEGABYTE,
  importBytes: 10 * MEGABYTE,
  importUnpackedBytes: 100 * MEGABYTE,
  importRows: 50_000,
  importGrades: 100_000,
  nameLength: 120,
  textLength: 5_000,
  articleLength: 50_000,
  amountRupiah: 1_000_000_000,
  pageRows: 100,
  batchRows: 1_000,
  guardiansPerStudent: 4,
  applicationsPerPeriod: 10,
} as const;
