import { findSubject, type InputOf, type Subject, subjectKey } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { audit, type AuditEntry } from '../../platform/audit';
import { Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { newSubject, renamed, subjectById, withinLimits, withSpellings } from './curriculum';
import { isRespelling } from './respelling';
import { lockSettings, storeSettings } from './settings';

const nameTaken = (name: string, owner: Subject) =>
  new Refusal('subject_name_taken', {
    name,
    subject: owner.name,
    message: `"${name}" already means the subject ${owner.name}. Merge them if they are the same.`,
  });

function auditEntries(before: Subject | undefined, after: Subject, isReordered = false): AuditEntry[] {
  const subject = after.name;
  const entry = (verb: string, detail: AuditEntry['detail']) => ({
    action: `subject.${verb}`,
    recordId: after.id,
    detail,
  });
  if (!before) return [entry('added', { subject })];
  const fields = [
    ...(before.section === after.section ? [] : ['section']),
    ...(isDeepStrictEqual(renamed(before, subject).spellings, after.spellings) ? [] : ['spellings']),
    ...(isReordered ? ['order'] : []),
  ];
  return [
    before.name !== subject && entry('renamed', { from: before.name, to: subject }),
    before.isRetired !== after.isRetired && entry(after.isRetired ? 'retired' : 'restored', { subject }),
    fields.length > 0 && entry('changed', { subject, fields }),
  ].filter((line) => line !== false);
}

export async function addSubjects(
  tx: Transaction,
  { names, section }: InputOf<'addSubjects'>,
): Promise<void> {
  const school = await lockSettings(tx);
  let { curriculum } = school;
  const entries: AuditEntry[] = [];
  for (const name of names) {
    const known =
      findSubject({ curriculum }, name) ??
      curriculum.find((subject) => subject.isRetired && isRespelling(subject.name, name));
    if (known && !known.isRetired) {
      if (subjectKey(known.name) !== subjectKey(name)) throw nameTaken(name, known);
      continue;
    }
    const subject = known ? renamed(known, name) : newSubject(name);
    const offered = { ...subject, section: section ?? subject.section, isRetired: false };
    curriculum = [...curriculum.filter((other) => other !== known), offered];
    entries.push(...auditEntries(known, offered));
  }
  await storeSettings(tx, { ...school, ...withinLimits(school, curriculum) });
  await audit(tx, entries);
}

export async function updateSubject(
  tx: Transaction,
  { id, beforeId, name, addSpellings = [], removeSpellings = [], ...plain }: InputOf<'updateSubject'>,
): Promise<void> {
  const school = await lockSettings(tx);
  const before = subjectById(school, id);
  const kept = before.spellings.filter((spelling) => !removeSpellings.includes(spelling));
  const after = renamed(
    withSpellings({ ...before, ...plain }, [...kept, ...addSpellings]),
    name ?? before.name,
  );
  const others = school.curriculum.filter((subject) => subject !== before);
  for (const typed of [after.name, ...after.spellings]) {
    const owner = findSubject({ curriculum: others }, typed);
    // Release 0.1.0 let two subjects differ only in case. They stay editable until they are merged.
    if (owner && typed !== before.name && !before.spellings.includes(typed)) throw nameTaken(typed, owner);
  }

  const from = school.curriculum.indexOf(before);
  let to = from;
  if (beforeId === null) to = others.length;
  else if (beforeId && beforeId !== id) to = others.indexOf(subjectById(school, beforeId));
  await storeSettings(tx, { ...school, ...withinLimits(school, others.toSpliced(to, 0, after)) });
  await audit(tx, auditEntries(before, after, to !== from));
}
