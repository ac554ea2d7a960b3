import type { Db } from '../../platform/db/tables';

/** Parts of a name that tell nobody apart. */
const titles = new Set(
  `ibu bunda mama umi ummi ummu bapak pak ayah papa abi abah abu wali santri bin binti ustaz ustadz ustazah
   ustadzah kiai kyai nyai haji hajah hajjah drs dra spd hamba allah dan`.split(/\s+/),
);
const SHORTEST_NAME_PART = 3;
const SHORTEST_NUMBER = 4;
const PHONE_ENDING = 8;

/** `Nabi Muhammad`, `HR. Ahmad` and `QS. An-Nur` name no family, though many a child is called so. */
const citation =
  /\b(nabi|rasulullah|prophet|sayyidah|sayyidina|imam|surah|hr\.?|qs\.?) (?:a[dlnrstz][hsyz]?[- ])?[\p{L}'’]+/giu;

/** How people introduce themselves and their children: `Saya Bu Tini`, `anak saya Ujang`. */
const introduction =
  /\b(?:[Ss]aya|[Kk]ami|[Bb]ernama|[Aa]nanda|[Ii]bu|[Bb]u|[Bb]apak|[Pp]ak)(?:nya| dari)?((?: \p{Lu}[\p{L}'’]+)+)/gu;

/** Runs of letters and of digits, without case, accents or apostrophes. */
const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘`ʼ]/gu, '')
    .match(/\p{L}+|\d+/gu) ?? [];

const nameParts = (name: string) =>
  wordsOf(name).filter((word) => word.length >= SHORTEST_NAME_PART && !titles.has(word));

async function readFamily(db: Db, userId: string) {
  const user = await db
    .selectFrom('users')
    .select(['name', 'phone', 'studentId'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const links = await db
    .selectFrom('guardianLinks')
    .select('studentId')
    .where('userId', '=', userId)
    .execute();
  const students = await db
    .selectFrom('students')
    .select(['name', 'class', 'studentNo'])
    .where('id', 'in', [user.studentId ?? '', ...links.map(({ studentId }) => studentId)])
    .execute();
  const applicants = await db
    .selectFrom('applications')
    .select('applicantName as name')
    .where('userId', '=', userId)
    .execute();
  return { phone: user.phone, students, names: [user, ...students, ...applicants].map(({ name }) => name) };
}

/**
 * Makes a check for what would give a question's asker away: any part of her name or her children's, their
 * class or number, or her phone. The check returns the first that a text holds.
 */
export async function giveawayFinder(db: Db, question: { userId: string; text: string }) {
  const { phone, students, names } = await readFamily(db, question.userId);
  const introduced = [...question.text.matchAll(introduction)].map(([, name = '']) => name);
  const giveaways = [
    ...[...names, ...introduced].flatMap(nameParts),
    ...names.filter((name) => wordsOf(name).some((word) => !titles.has(word))),
    // A bare `7` is more often a verse than a class.
    ...students.map((student) =>
      wordsOf(student.class).length === 1 ? `kelas ${student.class}` : student.class,
    ),
    ...students.map(({ studentNo }) => studentNo).filter(({ length }) => length >= SHORTEST_NUMBER),
  ].filter((giveaway) => wordsOf(giveaway).length);

  const spaced = (text: string) => ` ${wordsOf(text).join(' ')} `;
  return (text: string): string | undefined => {
    if (phone && text.replace(/[\s().-]/g, '').includes(phone.slice(-PHONE_ENDING))) return phone;
    const uncited = spaced(text.replace(citation, '$1'));
    return giveaways.find((giveaway) => uncited.includes(spaced(giveaway)));
  };
}
