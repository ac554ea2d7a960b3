import type { Passage } from '../quran/passages';
import type { Translated } from '../quran/text';

/** Words from a hadith. Bukhari is numbered as in Fath al-Bari, and Muslim as by Abd al-Baqi. */
interface Narration {
  collection: 'Bukhari' | 'Muslim';
  number: number;
  arabic: string;
  /** Model-written, and not reviewed by a scholar. */
  meaning: Translated;
}

/** Verses are named and never typed, so that the Quran has one source. */
export type DevotionEntry = { title: Translated; times?: number } & (Passage | Narration);
