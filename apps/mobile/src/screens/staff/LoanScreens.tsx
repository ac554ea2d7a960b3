import {
  DAY_MS,
  endpoints,
  isCalendarDate,
  type LibraryLoan,
  type LoanStage,
  loanStages,
  shiftDate,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import LibraryIcon from 'lucide-react-native/icons/library';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StudentField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { StepButton } from '../../components/StepButton';
import { TabStrip } from '../../components/TabStrip';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useListSearch } from '../../hooks/useListSearch';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { joinWithDots } from '../../utils/recordText';
import { dateText, dayText } from '../../utils/timeText';
import { Logbook } from './Logbook';

const USUAL_LOAN_DAYS = 14;

const daysFrom = (date: string, laterDate: string) => (Date.parse(laterDate) - Date.parse(date)) / DAY_MS;

function ReturnButton({ loan: { studentId, id, returnedAt } }: { loan: LibraryLoan }) {
  return returnedAt ? (
    <StepButton
      kind="outline"
      label={t('staff.loan.reopen')}
      take={() => api.reopenLoan({ studentId, id }).then(() => t('common.saved'))}
    />
  ) : (
    <StepButton
      label={t('staff.loan.takeBack')}
      take={() => api.returnLoan({ studentId, id }).then(() => t('staff.loan.takenBack'))}
    />
  );
}

export function LoansScreen() {
  const navigation = useNavigation();
  const [stage, setStage] = useState<LoanStage>('open');
  const { search, ...searching } = useListSearch(
    { icon: LibraryIcon, title: t(`staff.loan.none.${stage}`) },
    t('staff.loan.find'),
  );
  return (
    <Logbook
      {...searching}
      title={t('staff.loan.title')}
      below={
        <TabStrip
          tabs={loanStages.map((value) => ({ value, label: t(`staff.loan.stage.${value}`) }))}
          value={stage}
          onChange={setStage}
        />
      }
      pages={usePages('listLoans', { stage, search })}
      add={{ label: t('staff.loan.add'), onPress: () => navigation.navigate('LoanForm') }}
      lineOf={(loan) => {
        const daysLate = daysFrom(loan.dueAt, schoolToday());
        const isLate = !loan.returnedAt && daysLate > 0;
        const standing = `${t(loan.returnedAt ? 'staff.loan.stage.returned' : 'staff.loan.dueAt')}: ${dayText(loan.returnedAt ?? loan.dueAt)}`;
        return {
          title: loan.bookTitle,
          caption: `${joinWithDots(loan.studentName, loan.studentClass)}\n${isLate ? t('staff.loan.daysLate', { count: daysLate }) : standing}`,
          tone: isLate ? 'bad' : 'good',
          facts: [
            [t('common.student'), joinWithDots(loan.studentName, loan.studentClass)],
            [t('staff.loan.loanedAt'), dateText(loan.loanedAt)],
            [t('staff.loan.dueAt'), dateText(loan.dueAt)],
            [t('staff.loan.stage.returned'), loan.returnedAt && dateText(loan.returnedAt)],
          ],
          step: <ReturnButton loan={loan} />,
          changes: {
            authorId: loan.recordedBy,
            correct: () => navigation.navigate('LoanForm', loan),
            remove: () => api.removeLoan({ studentId: loan.studentId, id: loan.id }),
          },
        };
      }}
    />
  );
}

export function LoanFormScreen({
  id,
  studentId,
  studentName,
  bookTitle = '',
  loanedAt = schoolToday(),
  dueAt = shiftDate(loanedAt, USUAL_LOAN_DAYS),
}: Partial<LibraryLoan>) {
  const form = useEntryForm({
    schema: endpoints.addLoan.input,
    initial: { studentId, bookTitle, loanedAt, dueAt },
    send: (values) => (id ? api.correctLoan({ ...values, id }) : api.addLoan(values)),
    fieldOfError: { student_not_enrolled: 'studentId' },
  });
  // The loan keeps its length when its date changes, until a due date is chosen here.
  const { control, getValues, setValue } = form;
  const lentOn = useWatch({ control, name: 'loanedAt' });
  const suggested = useRef(dueAt);
  useEffect(() => {
    if (!isCalendarDate(lentOn) || getValues('dueAt') !== suggested.current) return;
    suggested.current = shiftDate(lentOn, daysFrom(loanedAt, dueAt));
    setValue('dueAt', suggested.current);
  }, [lentOn, loanedAt, dueAt, getValues, setValue]);
  return (
    <FormScreen form={form} title={t(id ? 'staff.correction' : 'staff.loan.add')} subtitle={studentName}>
      {!id && <StudentField form={form} name="studentId" label={t('common.student')} />}
      <TextField form={form} name="bookTitle" label={t('staff.loan.bookTitle')} autoCapitalize="words" />
      <DateField form={form} name="loanedAt" label={t('staff.loan.loanedAt')} />
      <DateField form={form} name="dueAt" label={t('staff.loan.dueAt')} />
    </FormScreen>
  );
}
