import type { cardSettingEndpoints, CardSettings } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import type { Db } from '../../../platform/db/tables';
import { invalidField } from '../../../platform/errors';
import { readStoredFile, storeFile } from '../../../platform/files';
import { cleanPhoto, PHOTO_TYPE } from '../../../platform/photos';
import type { Transaction } from '../../../platform/transaction';
import { lockSettings } from '../../school/settings';

// Sharp in print at two centimetres, and small, since every card holds a copy.
const LOGO_PIXELS = 220;

export interface CardStyle extends CardSettings {
  logoId: string | null;
}

export const defaultStyle: CardStyle = {
  headName: '',
  headTitle: 'Pimpinan pesantren',
  place: '',
  predicates: null,
  sessions: null,
  leftOut: [],
  logoId: null,
};

export async function readCardStyle(db: Db): Promise<CardStyle> {
  const row = await db.selectFrom('cardSettings').selectAll().executeTakeFirst();
  return {
    ...defaultStyle,
    ...(row && { ...(JSON.parse(row.settings) as CardSettings), logoId: row.logoId }),
  };
}

export const readLogo = async (db: Db, logoId: string | null): Promise<Buffer | undefined> =>
  logoId ? (await readStoredFile(db, logoId, '')).bytes : undefined;

export async function changeCardStyle(tx: Transaction, changes: Partial<CardStyle>): Promise<void> {
  const school = await lockSettings(tx);
  const before = await readCardStyle(tx.db);
  const sessions = [school, ...school.pastSessions].flatMap((timetable) => timetable.sessions);
  const known = [...sessions.map(({ key }) => key), ...(before.sessions ?? [])];
  if (changes.sessions?.some((key) => !known.includes(key))) throw invalidField('sessions', 'not_a_choice');

  const after = { ...before, ...changes };
  if (isDeepStrictEqual(before, after)) return;
  const { logoId, ...settings } = after;
  const row = { logoId, settings: JSON.stringify(settings) };
  await tx.db
    .insertInto('cardSettings')
    .values({ id: 1, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await audit(tx, { action: 'card_settings.changed' });
}

export async function logoFrom(upload: Buffer): Promise<Buffer> {
  const picture = await cleanPhoto(upload);
  const { default: sharp } = await import('sharp');
  return sharp(picture)
    .resize(LOGO_PIXELS, LOGO_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85, mozjpeg: true })
    .toBuffer();
}

/** The same logo again is no change, and so revises no card. */
export async function saveLogo(tx: Transaction, logo: Buffer): Promise<void> {
  await lockSettings(tx);
  const stored = await readLogo(tx.db, (await readCardStyle(tx.db)).logoId);
  if (!stored?.equals(logo)) await changeCardStyle(tx, { logoId: await storeFile(tx, logo, PHOTO_TYPE) });
}

export const cardSettingHandlers: HandlersFor<typeof cardSettingEndpoints> = {
  async getCardSettings({ db }) {
    const { logoId, ...settings } = await readCardStyle(db);
    return { settings, logo: (await readLogo(db, logoId))?.toString('base64') ?? null };
  },

  updateCardSettings: ({ input, write }) => write((tx) => changeCardStyle(tx, input)),

  async setSchoolLogo({ file, write }) {
    const logo = await logoFrom(file);
    await write((tx) => saveLogo(tx, logo));
  },

  removeSchoolLogo: ({ write }) => write((tx) => changeCardStyle(tx, { logoId: null })),
};
