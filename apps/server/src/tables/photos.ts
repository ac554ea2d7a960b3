export {};

declare module '../platform/db/tables' {
  interface Tables {
    /** Each new photo gets a new `id`, by which phones keep it. `source` stands for the file that it came from. */
    studentPhotos: { studentId: string; id: string; source: string | null; bytes: Buffer };
  }
}
