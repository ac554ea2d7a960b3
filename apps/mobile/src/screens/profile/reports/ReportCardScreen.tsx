import type { Report, Student } from '@pesantren/contract';
import LockIcon from 'lucide-react-native/icons/lock';
import { PdfScreen } from '../../../components/pdf/PdfScreen';
import { Placeholder } from '../../../components/Placeholder';
import { Screen } from '../../../components/Screen';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { cachedFile } from '../../../services/cachedFiles';
import { isDenial } from '../../../services/callError';
import { termText } from '../../../utils/recordText';

export function ReportCardScreen({ report, student }: { report: Report; student: Student }) {
  const title = t('profile.reports.title', { term: termText(report.term) });
  const { data: profile, error, updatedAt } = useResource('getProfile', { studentId: student.id });
  const listed = profile?.reports;
  const isBeyondPage = listed?.nextCursor && listed.items.every(({ term }) => term > report.term);
  const isGone = profile && !isBeyondPage && !listed?.items.some(({ id }) => id === report.id);
  if (isGone || isDenial(error))
    return (
      <Screen title={title}>
        <Placeholder
          icon={LockIcon}
          tone="neutral"
          title={t(isGone ? 'profile.reports.withdrawn' : 'common.notAvailable')}
        />
      </Screen>
    );
  return (
    <PdfScreen
      title={title}
      subtitle={student.name}
      updatedAt={updatedAt}
      fileName={`rapor-${student.studentNo}-${report.term.replace('/', '-')}.pdf`}
      load={() => cachedFile(`${student.id}-${report.id}`, () => api.getReportFile({ id: report.id }))}
    />
  );
}
