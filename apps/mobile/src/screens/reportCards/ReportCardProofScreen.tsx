import type { Student } from '@pesantren/contract';
import { PdfScreen } from '../../components/pdf/PdfScreen';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { fileNameOf } from '../../utils/fileName';
import { joinWithDots, termText } from '../../utils/recordText';

/** A published card or, without `reportId`, a draft from today's records. Neither is kept on the phone. */
export function ReportCardProofScreen({
  student,
  term,
  reportId,
}: {
  student: Student;
  term: string;
  reportId?: string;
}) {
  return (
    <PdfScreen
      title={student.name}
      subtitle={joinWithDots(!reportId && t('reports.cards.draft'), termText(term))}
      fileName={fileNameOf('pdf', reportId ? 'rapor' : 'draf', student.studentNo, term)}
      load={() =>
        reportId
          ? api.getReportFile({ id: reportId })
          : api.previewReportCard({ studentId: student.id, term })
      }
    />
  );
}
