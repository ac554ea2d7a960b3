import {
  endpoints,
  isYearEndLocked,
  type PlannedStudent,
  type YearEnd,
  yearOutcomes,
} from '@pesantren/contract';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { SubmitButton } from '../../components/form/FormScreen';
import { GroupNameField } from '../../components/form/GroupFields';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots } from '../../utils/recordText';
import { OutcomePill } from './OutcomePill';

interface Props {
  plan: YearEnd;
  student: PlannedStudent;
}

const classOf = ({ plan, student }: Props) => plan.classes.find(({ groupId }) => groupId === student.groupId);

export function PlannedStudentRow({ onPress, ...props }: Props & { onPress: () => void }) {
  const { name, studentNo, basis } = props.student;
  return (
    <Row
      title={name}
      caption={joinWithDots(
        studentNo,
        classOf(props)?.name,
        basis !== 'class' && t(`yearEnd.basis.${basis}`),
      )}
      trailing={<OutcomePill {...props.student} />}
      onPress={isYearEndLocked(props.plan) || basis === 'placed' ? undefined : onPress}
    />
  );
}

export function PlannedStudentSheet({ onClose, ...props }: Props & { onClose: () => void }) {
  const { plan, student } = props;
  const { studentId, kind, basis } = student;
  const chosen = basis === 'name' ? student : undefined;
  const form = useEntryForm({
    schema: endpoints.planStudent.input,
    initial: { year: plan.year, studentId, kind, outcome: chosen?.outcome ?? undefined, to: '' },
    send: (values) => api.planStudent(values).then(onClose),
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const usual = outcome === 'retained' ? classOf(props)?.name : classOf(props)?.to;
  const offered = (chosen && chosen.outcome === outcome ? chosen.to : usual) ?? '';
  const { setValue } = form;
  useEffect(() => setValue('to', offered), [setValue, offered]);

  return (
    <Sheet title={student.name} onClose={onClose}>
      <ChoiceField
        form={form}
        name="outcome"
        label={t('yearEnd.nextYear')}
        hint={kind === 'diniyah' ? t('yearEnd.diniyahOnly') : undefined}
        choices={[...yearOutcomes, ...(chosen ? ['default' as const] : [])].map((value) => ({
          value,
          label: t(`yearEnd.outcome.${value}`),
        }))}
      />
      {(outcome === 'promoted' || outcome === 'retained') && (
        <GroupNameField form={form} name="to" kind={kind} label={t('yearEnd.to')} />
      )}
      <SubmitButton form={form} />
    </Sheet>
  );
}
