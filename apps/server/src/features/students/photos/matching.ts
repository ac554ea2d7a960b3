import { limits, type PhotoFile, type PhotoMatch, type PhotoOutcome } from '@pesantren/contract';
import type { Db } from '../../../platform/db/tables';
import { hashToken } from '../../../platform/ids';
import { plainWords } from '../import/headings';
import { namesAgree } from '../import/names';
import { bareDigits } from '../import/studentIndex';

const PHOTO_EXTENSION = /\.(jpe?g|png|webp)$/i;
/** What a computer adds to the name of a second copy. */
const COPY_NUMBER = /\s*\(\d+\)$/;
const NUMBER_AND_NAME = /^(.*\d)[\s._-]+(\D+)$/;
const CANDIDATES_NAMED = 5;

const readCandidates = (db: Db) =>
  db
    .selectFrom('students')
    .leftJoin('studentPhotos', 'studentPhotos.studentId', 'students.id')
    .select(['students.id', 'studentNo', 'name', 'class', 'studentPhotos.id as photoId', 'source'])
    .orderBy('studentNo')
    .execute();
type Candidate = Awaited<ReturnType<typeof readCandidates>>[number];

/**
 * A wrong child's face must never reach a family, so a file is sure only with the whole number, or
 * with a number and a name that agree. Punctuation is free, since a file's name can't hold a slash.
 */
function studentsNamedBy(stem: string, alike: (number: string) => Candidate[]) {
  const [, number = '', name = ''] = NUMBER_AND_NAME.exec(stem) ?? [];
  const sure = [
    alike(stem).filter(({ studentNo }) => studentNo === stem),
    alike(stem).filter(({ studentNo }) => plainWords(studentNo) === plainWords(stem)),
    alike(number).filter((student) => namesAgree(name.replace(/[_-]/g, ' '), student.name)),
  ].find(({ length }) => length);
  return { students: sure ?? [...alike(stem), ...alike(number)], isSure: sure?.length === 1 };
}

/** What would become of each file, in the order given. */
export async function matchPhotos(db: Db, files: readonly PhotoFile[]): Promise<PhotoMatch[]> {
  const byDigits = new Map<string, Candidate[]>();
  for (const student of await readCandidates(db)) {
    const key = bareDigits(student.studentNo);
    byDigits.set(key, [...(byDigits.get(key) ?? []), student]);
  }
  const alike = (number: string) => (number && byDigits.get(bareDigits(number))) || [];

  const claims = new Map<string, number>();
  const named = files.map((file) => {
    const isPhoto = PHOTO_EXTENSION.test(file.name);
    const stem = file.name.replace(PHOTO_EXTENSION, '').replace(COPY_NUMBER, '').trim();
    const { students, isSure } = studentsNamedBy(isPhoto ? stem : '', alike);
    const owner = isSure ? students[0] : undefined;
    if (owner) claims.set(owner.id, (claims.get(owner.id) ?? 0) + 1);
    return { ...file, isPhoto, students, owner, source: hashToken(`${file.name}/${file.sizeBytes}`) };
  });

  function outcomeOf({ isPhoto, sizeBytes, students, owner, source }: (typeof named)[number]): PhotoOutcome {
    if (!isPhoto || !sizeBytes) return 'not_a_photo';
    if (!owner) return students.length ? 'ambiguous' : 'unmatched';
    if (claims.get(owner.id) !== 1) return 'repeated';
    if (sizeBytes > limits.imageBytes) return 'too_large';
    if (owner.source === source) return 'unchanged';
    return owner.photoId ? 'replaces' : 'new';
  }

  return named.map((file) => ({
    name: file.name,
    outcome: outcomeOf(file),
    students: file.students.slice(0, CANDIDATES_NAMED),
    source: file.source,
  }));
}
