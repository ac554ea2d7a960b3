import type { Language, SchoolSettings, UrgentTopic } from '@pesantren/contract';

/** In the plain SMS alphabet, which holds 160 characters a message where any other letter leaves 70. */
const words: Record<Language, Record<UrgentTopic | 'act' | 'office', string>> = {
  id: {
    overdue: 'belum tercatat kembali, batas izinnya sudah lewat',
    referred: 'dirujuk klinik untuk berobat',
    home: 'dipulangkan oleh klinik',
    absence: 'tercatat tidak hadir dua sesi berturut-turut',
    act: 'Buka aplikasi atau hubungi',
    office: 'kantor pesantren',
  },
  en: {
    overdue: 'is not recorded as back, and the permit has run out',
    referred: 'was referred by the clinic for treatment',
    home: 'was sent home by the clinic',
    absence: 'was marked absent from two sessions running',
    act: 'Open the app or call',
    office: 'the school office',
  },
};

/** It holds nothing that staff typed about the child: anyone who picks up the phone can read it. */
export function urgentText(
  school: Pick<SchoolSettings, 'name' | 'officePhone' | 'clinicPhone'>,
  language: Language,
  studentName: string,
  topic: UrgentTopic,
): string {
  const { act, office, [topic]: news } = words[language];
  return `${school.name}: ${studentName} ${news}. ${act} ${school.officePhone || school.clinicPhone || office}.`;
}
