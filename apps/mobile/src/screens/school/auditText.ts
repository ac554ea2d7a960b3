import { type AuditLine, formatRupiah, isCalendarDate } from '@pesantren/contract';
import { surahName } from '@pesantren/islamic';
import { hasText, t } from '../../locales/translate';
import { joinWithDots, numberText, termText } from '../../utils/recordText';
import { dateText, momentText, monthText } from '../../utils/timeText';

/** A newer server may log a word that this app lacks. */
function wordFor(code: string, ...groups: string[]): string {
  const key = groups.map((group) => `${group}.${code}`).find(hasText);
  return key ? t(key) : code.replaceAll('_', ' ');
}

const codeIn =
  (...groups: string[]) =>
  (code: string) =>
    wordFor(code, ...groups);
const rupiah = (amount: string) => formatRupiah(Number(amount));
const changedValue = (value: string) =>
  isCalendarDate(value)
    ? dateText(value)
    : /^\d{4}-.+Z$/.test(value)
      ? momentText(value)
      : wordFor(value, 'records.attendance', 'records.studentStatus');

/** How each detail that is not plain text, a count or a yes or no is put into words. */
const readers: Record<string, (value: string) => string> = {
  amount: rupiah,
  total: rupiah,
  refundAmount: rupiah,
  dailyWithdrawLimit: rupiah,
  target: rupiah,
  fee: rupiah,
  reRegisterFee: rupiah,
  date: dateText,
  opensAt: dateText,
  closesAt: dateText,
  endsAt: dateText,
  startsOn: dateText,
  first: dateText,
  last: dateText,
  at: momentText,
  direction: codeIn('staff.gate'),
  period: monthText,
  term: termText,
  year: String,
  surah: (number) => surahName(Number(number)),
  toSurah: (number) => surahName(Number(number)),
  from: changedValue,
  to: changedValue,
  status: codeIn('records.recitationGrade', 'audit.accountStatus'),
  kind: codeIn('records.recitationKind', 'assessments.kind'),
  outcome: codeIn('yearEnd.outcome'),
  roles: codeIn('records.role'),
  relation: codeIn('records.relation'),
  method: codeIn('money.methods'),
  purpose: codeIn('money.purpose', 'audit.subject'),
  fields: codeIn('audit.field'),
};

function valueText(name: string, value: unknown): string {
  if (Array.isArray(value)) return value.map((one) => valueText(name, one)).join(', ') || '–';
  if (value === null || value === '') return '–';
  if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no');
  const read = readers[name];
  // `from` and `to` also hold scores.
  if (typeof value === 'number' && (!read || read === changedValue)) return numberText(value);
  return (read ?? String)(String(value));
}

/** One entry of the audit log, in words. */
export function auditText(line: AuditLine): { title: string; caption: string } {
  const [subject = '', verb = ''] = line.action.split('.');
  const nameOr = (name: string | null) => name || t('audit.nameless');
  const about = joinWithDots(
    line.studentName,
    line.userId && nameOr(line.userName),
    subject === 'flag' && line.recordId && wordFor(line.recordId, 'school.features.name'),
  );
  const detail = Object.entries(JSON.parse(line.detail ?? '{}') as object).map(
    ([name, value]) => `${wordFor(name, 'audit.word')}: ${valueText(name, value)}`,
  );
  const by = joinWithDots(
    t('audit.by', { name: line.actorId ? nameOr(line.actorName) : t('audit.server') }),
    momentText(line.at),
  );
  return {
    title: `${wordFor(subject, 'audit.subject')}: ${wordFor(verb, 'audit.verb')}`,
    caption: [about, joinWithDots(...detail), by].filter(Boolean).join('\n'),
  };
}
