import { attendanceStatuses, type OwnEntry, score as scoreField, shape } from '@pesantren/contract';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { serverNow } from '../../services/clock';
import { joinWithDots, termText } from '../../utils/recordText';

interface About {
  studentId: string;
  studentName: string;
}

const markSchema = shape.object({ status: shape.oneOf(attendanceStatuses) });
const gradeSchema = shape.object({ score: scoreField });

export function MarkCorrectionScreen({
  studentName,
  subtitle,
  status,
  ...key
}: About & NonNullable<OwnEntry['mark']> & { subtitle: string }) {
  const form = useEntryForm({
    schema: markSchema,
    initial: { status },
    send: (values) => api.markAttendance({ marks: [{ ...key, ...values, markedAt: serverNow() }] }),
  });
  return (
    <FormScreen form={form} title={studentName} subtitle={subtitle}>
      <ChoiceField
        form={form}
        name="status"
        label={t('records.section.attendance')}
        choices={attendanceStatuses.map((value) => ({ value, label: t(`records.attendance.${value}`) }))}
      />
    </FormScreen>
  );
}

export function GradeCorrectionScreen({
  studentId,
  studentName,
  subject,
  term,
  score,
}: About & NonNullable<OwnEntry['grade']>) {
  const form = useEntryForm({
    schema: gradeSchema,
    initial: { score },
    send: (values) => api.saveGrades({ subject, term, scores: [{ studentId, ...values }] }),
  });
  return (
    <FormScreen form={form} title={studentName} subtitle={joinWithDots(subject, termText(term))}>
      <NumberField form={form} name="score" label={t('staff.scores.score')} selectTextOnFocus />
    </FormScreen>
  );
}
