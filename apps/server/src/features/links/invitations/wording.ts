import { familyLink, formatLinkCode, normaliseLinkCode, shortName, type Slip } from '@pesantren/contract';

export interface Invitee extends Slip {
  name: string;
}

const SINGLE_TEXT = 160;
/** Each part of a longer text gives seven characters to the header that joins them. */
const JOINED_PART = 153;

export const partsOf = ({ length }: string): number =>
  length <= SINGLE_TEXT ? 1 : Math.ceil(length / JOINED_PART);

/** One character outside the GSM alphabet, such as the ’ in Ma’ruf, would cut a text from 160 characters to 70. */
const plain = (words: string) =>
  words
    .replace(/[‘’`´ʼʻʿʾ]/g, "'")
    .replace(/[‐–—]/g, '-')
    .normalize('NFKD')
    .replace(/[^\w\s'"().,&/-]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** A student number is typed from the text, so it stays as it is. */
const typedOut = ({ studentNo, code }: Slip) =>
  `NIS ${studentNo} kode ${formatLinkCode(normaliseLinkCode(code))}`;

/** The fullest wording among those that cost least. It always names the school, or it would read like a scam. */
export function invitationText(
  schoolName: string,
  children: readonly Invitee[],
  webAddress?: string,
): string {
  const school = plain(schoolName);
  const shortSchool = school.replace(/^pondok pesantren\b/i, 'Ponpes');
  const names = children.map(({ name }) => plain(name));
  const listed = (some: string[]) => (some.every(Boolean) ? some.join(', ') : 'anak Anda');
  const shortNames = listed(
    names.map((name, at) =>
      shortName(
        name,
        names.filter((_, other) => other !== at),
      ),
    ),
  );
  const way = webAddress
    ? `di ${familyLink(webAddress, children)}`
    : `di aplikasi pesantren: ${children.map(typedOut).join(', ')}`;
  const warning = 'Khusus keluarga, jangan disebar.';
  return [
    `${school}: lihat kabar ${listed(names)} ${way}\n${warning}`,
    `${shortSchool}: lihat kabar ${listed(names)} ${way}\nKhusus keluarga.`,
    `${shortSchool}: lihat kabar ${shortNames} ${way}\nKhusus keluarga.`,
    `${shortSchool}: kabar ${shortNames} ${way}`,
    `${shortSchool}: kabar anak ${way}`,
  ].reduce((best, text) => (partsOf(text) < partsOf(best) ? text : best));
}
