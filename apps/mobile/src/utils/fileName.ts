/** `fileNameOf('pdf', 'rapor', '2026/2027-1')` is `rapor-2026-2027-1.pdf`. */
export const fileNameOf = (extension: string, ...parts: (string | undefined)[]): string =>
  `${parts.filter(Boolean).join('-').replace(/\W+/g, '-')}.${extension}`;
