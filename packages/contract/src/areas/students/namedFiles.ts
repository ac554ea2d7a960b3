import { id, label, token } from '../../core/fields';
import { limits } from '../../core/limits';
import { type Infer, integer, list, object, oneOf, optional, orBlank, text } from '../../core/schema';
import { studentNo } from './directory';

const fileOutcomes = [
  'new',
  'replaces',
  /** The student has this very file already. */
  'unchanged',
  /** The name comes near a student's number, or fits several. */
  'ambiguous',
  /** Another file is for the same student. */
  'repeated',
  'unmatched',
  'wrong_type',
  'too_large',
] as const;
export type FileOutcome = (typeof fileOutcomes)[number];

const fileName = text(255);
/** `digest` is the SHA-256 of the file's bytes, in lower-case hex. */
const namedFile = object({ name: fileName, sizeBytes: integer(), digest: optional(text(64)) });
export type NamedFile = Infer<typeof namedFile>;
export const namedFiles = list(namedFile, { min: 1, max: limits.wholeSchoolRows });

const fileMatch = object({
  name: fileName,
  outcome: oneOf(fileOutcomes),
  /** Whom the file is for, or may be for. */
  students: list(object({ id, studentNo, name: label, class: orBlank(label) })),
  /** What a later preview knows this file by, once it is stored. */
  source: token,
});
export type FileMatch = Infer<typeof fileMatch>;
export const fileMatches = object({ matches: list(fileMatch) });

/** The student to whom the file is to be sent, if any. */
export const recipientOf = ({ outcome, students }: FileMatch) =>
  outcome === 'new' || outcome === 'replaces' ? students[0] : undefined;
