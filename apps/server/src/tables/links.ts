export {};

declare module '../platform/db/tables' {
  interface Tables {
    /** Who entered a wrong code for which number. The number is as typed, and may be nobody's. */
    linkFailures: { id: string; userId: string; studentNo: string; at: string };
  }
}
