import { activeTerm, type SchoolSettings, type Subject, yearOfTerm } from '@pesantren/contract';
import { hash } from 'node:crypto';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { type CardStyle, defaultStyle, readCardStyle } from './cardSettings';

/** What a card takes from settings that have no dates: the school's heading, the card's own, and the subjects. */
export interface CardTemplate extends Pick<SchoolSettings, 'name' | 'address'> {
  subjects: (Pick<Subject, 'id' | 'name'> & Partial<Pick<Subject, 'section'>>)[];
  style: CardStyle;
  /** The lead's name as it was published, if there was one. */
  lead?: string;
}

/** A card of an earlier school year keeps the template that it was published with. Subjects that it lacks come last. */
export async function templateFor(
  { db, school, today }: RequestContext,
  term: string,
  publishedId?: string | null,
): Promise<CardTemplate> {
  const subjects = school.curriculum.map(({ id, name, section }) => ({ id, name, section }));
  if (!publishedId || yearOfTerm(term) >= yearOfTerm(activeTerm(school, today)))
    return { name: school.name, address: school.address, subjects, style: await readCardStyle(db) };
  const { template } = await db
    .selectFrom('cardTemplates')
    .select('template')
    .where('id', '=', publishedId)
    .executeTakeFirstOrThrow();
  const published = JSON.parse(template) as CardTemplate;
  const ids = new Set(published.subjects.map(({ id }) => id));
  return {
    ...published,
    style: { ...defaultStyle, ...published.style },
    subjects: [...published.subjects, ...subjects.filter(({ id }) => !ids.has(id))],
  };
}

/** Stored once, however many cards share it. Returns its id. */
export async function storeTemplate({ db }: Transaction, cardTemplate: CardTemplate): Promise<string> {
  const template = JSON.stringify(cardTemplate);
  const id = hash('sha256', template, 'base64url');
  await db
    .insertInto('cardTemplates')
    .values({ id, template })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}
