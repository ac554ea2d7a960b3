/** No 0, 1, I, L or O, which look alike on paper. */
export const LINK_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const LINK_CODE_LENGTH = 8;
export const LINK_CODE_VALID_DAYS = 30;

export const normaliseLinkCode = (typed: string): string => typed.replace(/[\s\-‐–—]/g, '').toUpperCase();

export const formatLinkCode = (code: string): string =>
  code.length > 4 ? `${code.slice(0, 4)}-${code.slice(4)}` : code;

export const APP_SCHEME = 'pesantren';

/** What a slip's QR code holds. `base` is `pesantren://` or the web version's address with its last slash. */
export const slipLink = (base: string, studentNo: string, code: string): string =>
  `${base}link?studentNo=${encodeURIComponent(studentNo)}&code=${formatLinkCode(code)}`;

export function readSlipLink(link: string): { studentNo: string; code: string } | undefined {
  const [path, query] = link.split('?');
  const fields = new URLSearchParams(query);
  const studentNo = fields.get('studentNo');
  const code = fields.get('code');
  return path?.endsWith('/link') && studentNo && code ? { studentNo, code } : undefined;
}
