import { activeTerm, type SchoolSettings, yearOfTerm } from '@pesantren/contract';
import { hash } from 'node:crypto';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';

/** What a card takes from settings that have no dates: the school's heading, and the subjects' names and order. */
export interface CardTemplate extends Pick<SchoolSettings, 'name' | 'address'> {
  subjects: { id: string; name: string }[];
}

/** A card of an earlier school year keeps the template that it was published with. Subjects that it lacks come last. */
export async function templateFor(
  { db, school, today }: RequestContext,
  term: string,
  publishedId?: string | null,
): Promise<CardTemplate> {
  const subjects = school.curriculum.map(({ id, name }) => ({ id, name }));
  if (!publishedId || yearOfTerm(term) >= yearOfTerm(activeTerm(school, today)))
    return { name: school.name, address: school.address, subjects };
  const { template } = await db
    .selectFrom('cardTemplates')
    .select('template')
    .where('id', '=', publishedId)
    .executeTakeFirstOrThrow();
  const published = JSON.parse(template) as CardTemplate;
  const ids = new Set(published.subjects.map(({ id }) => id));
  return { ...published, subjects: [...published.subjects, ...subjects.filter(({ id }) => !ids.has(id))] };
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
