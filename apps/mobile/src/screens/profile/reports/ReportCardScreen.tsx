import type { Report, Student } from '@pesantren/contract';
import { PdfScreen } from '../../../components/pdf/PdfScreen';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { cachedFile } from '../../../services/cachedFiles';
import { termText } from '../../../utils/recordText';

export function ReportCardScreen({ report, student }: { report: Report; student: Student }) {
  return (
    <PdfScreen
      title={t('profile.reports.title', { term: termText(report.term) })}
      subtitle={student.name}
      fileName={`rapor-${student.studentNo}-${report.term.replace('/', '-')}.pdf`}
      load={() => cachedFile(`${student.id}-${report.id}`, () => api.getReportFile({ id: report.id }))}
    />
  );
}
