const MEGABYTE = 1024 * 1024;

export const limits = {
  jsonBytes: MEGABYTE,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  pdfBytes: 20 * MEGABYTE,
  importBytes: 10 * MEGABYTE,
  importUnpackedBytes: 100 * MEGABYTE,
  importRows: 50_000,
  nameLength: 120,
  textLength: 5_000,
  articleLength: 50_000,
  amountRupiah: 1_000_000_000,
  pageRows: 100,
  batchRows: 1_000,
  guardiansPerStudent: 4,
} as const;
