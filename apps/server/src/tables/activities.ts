export {};

declare module '../platform/db/tables' {
  interface Tables {
    /** It has at least one participant. */
    activities: {
      id: string;
      title: string;
      date: string;
      note: string;
      isAchievement: 0 | 1;
      recordedBy: string;
    };
    /** `date` and `isAchievement` are the activity's, so that a profile reads one page and no more. */
    participants: { id: string; activityId: string; studentId: string; date: string; isAchievement: 0 | 1 };
    /** `fingerprint` stands for the file that was uploaded. */
    activityPhotos: { id: string; activityId: string; fingerprint: string; thumbnail: Buffer; full: Buffer };
  }
}
