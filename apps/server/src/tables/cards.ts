export {};

declare module '../platform/db/tables' {
  interface Tables {
    /** One row at most. `settings` is JSON. An earlier logo's file stays, for the cards that were drawn with it. */
    cardSettings: { id: number; settings: string; logoId: string | null };
    /** Written with the homeroom note, whose row says who may change them. */
    subjectDescriptions: { studentId: string; term: string; subjectId: string; description: string };
  }
}
