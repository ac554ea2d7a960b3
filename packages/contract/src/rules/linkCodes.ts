/** No 0, 1, I, L or O, which look alike on paper. */
export const LINK_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const LINK_CODE_LENGTH = 8;
export const LINK_CODE_VALID_DAYS = 30;
/** A link that is texted or shared lasts at least this long. */
export const SENT_LINK_VALID_DAYS = 14;
/** A number that more students have on the roster is no family's, but a filler or an office's. */
export const STUDENTS_PER_LINK = 8;
/** A family is reminded no sooner than this after its last text. */
export const REMINDER_AFTER_DAYS = 3;

export const normaliseLinkCode = (typed: string): string => typed.replace(/[\s\-‐–—]/g, '').toUpperCase();

export const formatLinkCode = (code: string): string =>
  code.length > 4 ? `${code.slice(0, 4)}-${code.slice(4)}` : code;

export const APP_SCHEME = 'pesantren';

export interface Slip {
  studentNo: string;
  code: string;
}

/** What a slip's QR code holds. `base` is `pesantren://` or the web version's address with its last slash. */
export const slipLink = (base: string, studentNo: string, code: string): string =>
  `${base}link?studentNo=${encodeURIComponent(studentNo)}&code=${formatLinkCode(code)}`;

/** The first child's slip link, then `&and=0024018-AB2CD3EF,0024019-…`: short, since a text is paid by its length. */
export function familyLink(base: string, slips: readonly Slip[]): string {
  const [first, ...siblings] = slips.map(({ studentNo, code }) => ({
    studentNo,
    code: normaliseLinkCode(code),
  }));
  if (!first) return base;
  // Escaped twice, so that a comma in a number is still told from those between siblings once the query is read.
  const and = siblings.map(
    ({ studentNo, code }) => `${encodeURIComponent(encodeURIComponent(studentNo))}-${code}`,
  );
  return slipLink(base, first.studentNo, first.code) + (and.length ? `&and=${and.join()}` : '');
}

/** The students in a link's query. One whose part was cut off on its way is left out, since it would cost an attempt. */
export function readFamilyLink({
  studentNo = '',
  code = '',
  and = '',
}: Partial<Slip> & { and?: string }): Slip[] {
  const siblings = String(and)
    .split(',')
    .map((part) => {
      const [, escaped = '', siblingCode = ''] = /^(.+)-(\w+)$/.exec(part) ?? [];
      return { studentNo: new URLSearchParams(`n=${escaped}`).get('n') ?? '', code: siblingCode };
    });
  return [{ studentNo: String(studentNo), code: String(code) }, ...siblings]
    .filter((slip) => slip.studentNo && normaliseLinkCode(slip.code).length === LINK_CODE_LENGTH)
    .filter((slip, index, all) => all.findIndex((other) => other.studentNo === slip.studentNo) === index)
    .slice(0, STUDENTS_PER_LINK);
}

export function readSlipLink(link: string): Slip | undefined {
  const [path, query] = link.split('?');
  const fields = new URLSearchParams(query);
  const studentNo = fields.get('studentNo');
  const code = fields.get('code');
  return path?.endsWith('/link') && studentNo && code ? { studentNo, code } : undefined;
}
