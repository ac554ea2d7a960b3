import { limits, type RowRemark, type Subject, type SubjectMatch } from '@pesantren/contract';
import { Refusal } from '../../../platform/errors';
import { isRespelling } from '../../school/respelling';
import { answersIn, badAnswer } from '../../students/import/answers';
import { plainWords } from '../../students/import/headings';
import { differByOneSlip } from '../../students/import/names';
import type { Remarks } from '../../students/import/remarks';
import { spelledOut, withoutDecoration } from './importWords';

type Place = Pick<RowRemark, 'sheet' | 'row'>;

const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}'’]+/gu) ?? [];

/** Close enough to offer, and never to take unasked. */
function resembles(text: string, name: string): boolean {
  const [typed, full] = [plainWords(text), plainWords(name)];
  const initials = wordsOf(name)
    .map((word) => word.charAt(0))
    .join('');
  return (
    typed === initials ||
    (typed.length > 2 && (full.startsWith(typed) || typed.startsWith(full) || differByOneSlip(typed, full)))
  );
}

/** Finds the school's subject for each name in a file, and keeps what the preview must say or ask about it. */
export class SubjectMatcher {
  private readonly spellings: Map<string, Subject>;
  private readonly offered: Subject[];
  private readonly answers: Map<string, string>;
  private readonly resolved = new Map<string, string | undefined>();
  private readonly newNames = new Map<string, string>();
  /** Every name that is not plainly a subject's own. */
  readonly matches: SubjectMatch[] = [];

  constructor(
    curriculum: readonly Subject[],
    answers: string | undefined,
    private readonly remarks: Remarks,
  ) {
    this.offered = curriculum.filter(({ isRetired }) => !isRetired);
    this.spellings = new Map([
      ...curriculum.flatMap((subject) =>
        subject.spellings.map((text) => [plainWords(text), subject] as const),
      ),
      ...curriculum.map((subject) => [plainWords(subject.name), subject] as const),
    ]);
    this.answers = new Map(answersIn(answers).map(([text, answer]) => [plainWords(text), answer]));
    for (const answer of this.answers.values())
      if (
        !plainWords(answer) ||
        (this.offered.length && !['new', 'ignore'].includes(answer) && !this.known(answer))
      )
        throw badAnswer(
          'subjects',
          `The school has no subject "${answer}". Answer with one, "new" or "ignore".`,
        );
  }

  known(text: string): Subject | undefined {
    const bare = withoutDecoration(text);
    const spelt = this.spellings.get(plainWords(text)) ?? this.spellings.get(plainWords(bare));
    if (spelt) return spelt;
    const [only, rival] = this.offered.filter(({ name }) => isRespelling(spelledOut(name), spelledOut(bare)));
    return rival ? undefined : only;
  }

  /** The one subject that these texts mention, as in `Daftar Nilai Fikih`. */
  mentionedIn(texts: readonly string[]): string | undefined {
    const words = ` ${wordsOf(texts.join(' ').slice(0, limits.textLength)).join(' ')} `;
    const named = this.offered.filter(({ name }) => words.includes(` ${wordsOf(name).join(' ')} `));
    return named.length === 1 ? named[0]?.name : undefined;
  }

  answerFor(text: string): string | undefined {
    return this.answers.get(plainWords(text));
  }

  /**
   * The subject's name, or nothing for one that is left out or that the user must be asked about. `isName` is false
   * for a text that only stands in for a name, such as a column's number.
   */
  resolve(text: string, place: Place, isName = true): string | undefined {
    const key = plainWords(text);
    if (!this.resolved.has(key)) this.resolved.set(key, this.match(text, place, isName));
    if (this.resolved.size > limits.subjects)
      throw new Refusal('too_many_subjects', { limit: limits.subjects });
    return this.resolved.get(key);
  }

  private match(text: string, place: Place, isName: boolean): string | undefined {
    if (text.length > limits.nameLength) {
      this.remarks.fault({ ...place, code: 'too_long', column: text, other: String(limits.nameLength) });
      return undefined;
    }
    const answer = this.answerFor(text) ?? (isName ? undefined : this.answers.get(''));
    const note = (outcome: SubjectMatch['outcome'], subject?: string) => {
      this.matches.push({ text, isName, outcome, subject });
      return outcome === 'unmatched' ? undefined : subject;
    };
    if (answer === 'ignore') return note('ignored');

    const chosen = answer === 'new' ? undefined : answer;
    const typed = chosen ?? (isName ? text : '');
    const known = typed && this.known(typed);
    if (known && !chosen && plainWords(known.name) === plainWords(text)) return known.name;
    if (known) return note(chosen ? 'answered' : 'matched', known.name);

    const name = withoutDecoration(typed);
    if (plainWords(name) && (answer === 'new' || !this.offered.length)) {
      if (!this.newNames.has(plainWords(name))) this.newNames.set(plainWords(name), name);
      return note('new', this.newNames.get(plainWords(name)));
    }
    this.remarks.fault({ ...place, code: isName ? 'unmatched_subject' : 'unnamed_subject', value: text });
    return note('unmatched', this.offered.find((subject) => resembles(name, subject.name))?.name);
  }
}
