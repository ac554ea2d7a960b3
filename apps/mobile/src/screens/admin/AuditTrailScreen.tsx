import type { AuditLine } from '@pesantren/contract';
import HistoryIcon from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { usePages } from '../../hooks/usePages';
import { hasText, t } from '../../locales/translate';
import { dotted, numberText } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';
import { type AuditFilter, AuditFilters } from './AuditFilters';

/** A newer server may log a word that this app lacks. */
function wordFor(code: string, ...groups: string[]): string {
  const key = groups.map((group) => `${group}.${code}`).find(hasText);
  return key ? t(key) : code.replaceAll('_', ' ');
}

const valueGroups = [
  'records.role',
  'records.attendance',
  'records.studentStatus',
  'records.relation',
  'audit.word',
  'audit.subject',
  'admin.roster',
  'admin.school',
];

function valueText(value: unknown): string {
  if (Array.isArray(value)) return value.map(valueText).join(', ') || '–';
  return typeof value === 'number' ? numberText(value) : wordFor(String(value ?? '–'), ...valueGroups);
}

function AuditRow({ line }: { line: AuditLine }) {
  const [subject = '', verb = ''] = line.action.split('.');
  const nameOr = (name: string | null) => name || t('audit.nameless');
  const about = dotted(
    line.studentName,
    line.userId && nameOr(line.userName),
    subject === 'flag' && line.recordId && wordFor(line.recordId, 'admin.features.name'),
  );
  const detail = Object.entries(JSON.parse(line.detail ?? '{}') as object).map(
    ([name, value]) => `${wordFor(name, 'audit.word')}: ${valueText(value)}`,
  );
  const by = dotted(
    t('audit.by', { name: line.actorId ? nameOr(line.actorName) : t('audit.server') }),
    momentText(line.at),
  );
  return (
    <Row
      title={`${wordFor(subject, 'audit.subject')}: ${wordFor(verb, 'audit.verb')}`}
      caption={[about, dotted(...detail), by].filter(Boolean).join('\n')}
    />
  );
}

export function AuditTrailScreen({ student, user }: Omit<AuditFilter, 'side'>) {
  const [filter, setFilter] = useState<AuditFilter>({ student, user, side: 'actorId' });
  return (
    <ListScreen
      title={t('audit.title')}
      header={<AuditFilters filter={filter} onChange={setFilter} />}
      pages={usePages('listAudit', { studentId: filter.student?.id, [filter.side]: filter.user?.id })}
      renderItem={(line) => <AuditRow line={line} />}
      empty={{ icon: HistoryIcon, tone: 'neutral', title: t('audit.empty'), text: t('audit.emptyText') }}
    />
  );
}
