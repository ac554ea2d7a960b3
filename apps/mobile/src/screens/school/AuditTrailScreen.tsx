import HistoryIcon from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { type AuditFilter, AuditFilters } from './AuditFilters';
import { auditText } from './auditText';

export function AuditTrailScreen({ student, user }: Omit<AuditFilter, 'side'>) {
  const [filter, setFilter] = useState<AuditFilter>({ student, user, side: 'actorId' });
  return (
    <ListScreen
      title={t('audit.title')}
      header={<AuditFilters filter={filter} onChange={setFilter} />}
      pages={usePages('listAudit', { studentId: filter.student?.id, [filter.side]: filter.user?.id })}
      renderItem={(line) => <Row {...auditText(line)} />}
      empty={{ icon: HistoryIcon, tone: 'neutral', title: t('audit.empty'), text: t('audit.emptyText') }}
    />
  );
}
