import {
  type Group,
  recitationTarget,
  type Target,
  type TargetKind,
  targetKinds,
  targetUnits,
  termOf,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import TargetIcon from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/TextFields';
import { Row } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { amountText, joinWithDots, termText } from '../../utils/recordText';

interface FormProps {
  name: string;
  hint: string;
  /** What the form starts from. */
  target?: Target;
  canRemove: boolean;
  save: (change: { term: string; target: Target | null }) => Promise<unknown>;
}

function TargetForm({ name, hint, target, canRemove, save }: FormProps) {
  const navigation = useNavigation();
  const { school } = useMe();
  const [term] = useState(() => termOf(schoolToday(), school));
  const form = useEntryForm({
    schema: recitationTarget,
    initial: target ?? { unit: 'juz' },
    send: (typed) => save({ term, target: typed }),
  });
  return (
    <FormScreen
      form={form}
      title={t('recitation.target.title')}
      subtitle={joinWithDots(name, termText(term))}
    >
      <Callout text={hint} />
      <NumberField form={form} name="count" label={t('recitation.target.count')} selectTextOnFocus />
      <ChoiceField
        form={form}
        name="unit"
        label={t('recitation.target.unit')}
        choices={targetUnits.map((value) => ({
          value,
          label: t(`recitation.form.by.${value === 'juz' ? value : 'page'}`),
        }))}
      />
      {canRemove && (
        <DestructiveButton
          label={t('recitation.target.remove')}
          confirmLabel={t('common.remove')}
          act={() => save({ term, target: null }).then(navigation.goBack)}
        />
      )}
    </FormScreen>
  );
}

export function GroupTargetScreen({
  kind,
  name,
  target,
}: {
  kind: TargetKind;
  name: string;
  target?: Target;
}) {
  return (
    <TargetForm
      name={name}
      hint={t('recitation.target.groupHint')}
      target={target}
      canRemove={Boolean(target)}
      save={(change) => api.setGroupTarget({ kind, name, ...change })}
    />
  );
}

export function StudentTargetScreen({ studentId, studentName }: { studentId: string; studentName: string }) {
  const memorised = useResource('getMemorisation', { studentId });
  if (!memorised.data)
    return (
      <LoadedScreen title={t('recitation.target.title')} resource={memorised}>
        {() => null}
      </LoadedScreen>
    );
  const { thisTerm } = memorised.data;
  return (
    <TargetForm
      name={studentName}
      hint={t('recitation.target.studentHint')}
      target={thisTerm?.target}
      canRemove={thisTerm?.source === 'student'}
      save={(change) => api.setStudentTarget({ studentId, ...change })}
    />
  );
}

/** The group's target, which its lead or an admin can open and change. */
export function GroupTargetRow({ group: { name, ...group }, target }: { group: Group; target?: Target }) {
  const { navigate } = useNavigation();
  const { roles, groups } = useMe();
  const kind = targetKinds.find((candidate) => candidate === group.kind);
  const maySet =
    roles.includes('admin') ||
    groups.some((held) => held.kind === kind && held.name === name && held.role === 'lead');
  if (!kind || !(target || maySet)) return null;
  return (
    <Rows>
      <Row
        icon={TargetIcon}
        title={t('recitation.target.title')}
        caption={target ? amountText(target) : t('recitation.target.none')}
        onPress={maySet ? () => navigate('GroupTarget', { kind, name, target }) : undefined}
      />
    </Rows>
  );
}
