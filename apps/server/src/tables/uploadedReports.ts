export {};

declare module '../platform/db/tables' {
  interface Tables {
    /** The SHA-256 of an upload as it was sent, before its metadata went. Uploads of release 0.1.0 have none. */
    uploadedReports: { reportId: string; digest: string };
  }
}
