import {
  areParallel,
  classChoice,
  classOutcomes,
  groupNameKey,
  oneLevelUp,
  type PlannedClass,
  type YearEnd,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { SubmitButton } from '../../components/form/FormScreen';
import { GroupNameField } from '../../components/form/GroupFields';
import { Checkbox } from '../../components/inputs/Toggles';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots } from '../../utils/recordText';
import { OutcomePill } from './OutcomePill';

interface Props {
  plan: YearEnd;
  planned: PlannedClass;
}

export function PlannedClassRow({ plan, planned, onPress }: Props & { onPress: () => void }) {
  const { kind, name, size: count, to } = planned;
  const isNew =
    to && !plan.classes.some((other) => other.kind === kind && groupNameKey(other.name) === groupNameKey(to));
  return (
    <Row
      title={name}
      caption={joinWithDots(
        kind === 'diniyah' && t('records.groupKind.diniyah'),
        t('staff.studentCount', { count }),
        isNew && t('yearEnd.newClass'),
      )}
      trailing={<OutcomePill {...planned} />}
      onPress={onPress}
    />
  );
}

export function PlannedClassSheet({ plan, planned, onClose }: Props & { onClose: () => void }) {
  const navigation = useNavigation();
  const { groupId, kind, name } = planned;
  const parallels = plan.classes.filter(
    (other) => other.groupId !== groupId && other.kind === kind && areParallel(other.name, name),
  );
  const [isForLevel, setForLevel] = useState(parallels.every(({ outcome }) => !outcome));
  // Another name than the next level's says nothing about where the others go.
  const suitsLevel = ({ outcome, to = '' }: { outcome?: string; to?: string }) =>
    parallels.length > 0 && (outcome !== 'promoted' || groupNameKey(to) === groupNameKey(oneLevelUp(name)));

  const form = useEntryForm({
    schema: classChoice,
    initial: {
      groupId,
      outcome: classOutcomes.find((outcome) => outcome === planned.outcome),
      to: planned.to || oneLevelUp(name),
    },
    async send(choice) {
      const others = (isForLevel && suitsLevel(choice) ? parallels : []).map((other) => ({
        ...choice,
        groupId: other.groupId,
        to: oneLevelUp(other.name),
      }));
      await api.planClasses({ year: plan.year, classes: [choice, ...others] });
      onClose();
    },
  });
  const typed = useWatch({ control: form.control });

  return (
    <Sheet title={name} onClose={onClose}>
      <ChoiceField
        form={form}
        name="outcome"
        label={t('yearEnd.nextYear')}
        hint={kind === 'diniyah' && typed.outcome === 'graduated' ? t('yearEnd.diniyahOnly') : undefined}
        choices={classOutcomes.map((value) => ({ value, label: t(`yearEnd.outcome.${value}`) }))}
      />
      {typed.outcome === 'promoted' && (
        <GroupNameField form={form} name="to" kind={kind} label={t('yearEnd.to')} />
      )}
      {suitsLevel(typed) && (
        <Checkbox
          label={t('yearEnd.wholeLevel')}
          caption={parallels.map((other) => other.name).join(', ')}
          value={isForLevel}
          onChange={setForLevel}
        />
      )}
      <SubmitButton form={form} />
      <Button
        kind="outline"
        label={t('yearEnd.students')}
        onPress={() => navigation.navigate('YearEndClass', { groupId, name })}
      />
    </Sheet>
  );
}
