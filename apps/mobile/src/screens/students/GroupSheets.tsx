import { endpoints, type Group, type GroupKind, groupKinds } from '@pesantren/contract';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { SubmitButton } from '../../components/form/FormScreen';
import { GroupNameField } from '../../components/form/GroupFields';
import { TextField } from '../../components/form/TextFields';
import { Sheet } from '../../components/Sheet';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { showToast } from '../../stores/overlays';
import { dateText } from '../../utils/timeText';

interface RenameProps {
  group: Group;
  onRenamed: (name: string) => void;
  onClose: () => void;
}

export function RenameSheet({ group, onRenamed, onClose }: RenameProps) {
  const form = useEntryForm({
    schema: endpoints.renameGroup.input,
    initial: { ...group, to: group.name },
    fieldOfError: { group_name_taken: 'to' },
    async send(values) {
      await api.renameGroup(values);
      onRenamed(values.to);
      onClose();
    },
  });
  return (
    <Sheet title={t('groups.rename')} onClose={onClose}>
      <TextField
        form={form}
        name="to"
        label={t('groups.newName')}
        hint={t('groups.renameHint')}
        autoCorrect={false}
      />
      <SubmitButton form={form} />
    </Sheet>
  );
}

interface MoveProps {
  studentIds: string[];
  kind: GroupKind;
  onMoved: () => void;
  onClose: () => void;
}

export function MoveSheet({ studentIds, kind, onMoved, onClose }: MoveProps) {
  const form = useEntryForm({
    schema: endpoints.moveStudents.input,
    initial: { studentIds, kind, name: '', from: schoolToday() },
    async send(values) {
      await api.moveStudents(values);
      onClose();
      onMoved();
      const date = dateText(values.from ?? schoolToday());
      showToast(t('groups.moved', { count: studentIds.length, name: values.name, date }));
    },
  });
  const chosenKind = useWatch({ control: form.control, name: 'kind' });
  return (
    <Sheet title={t('groups.moveTicked', { count: studentIds.length })} onClose={onClose}>
      <ChoiceField
        form={form}
        name="kind"
        label={t('groups.kind')}
        choices={groupKinds.map((value) => ({ value, label: t(`records.groupKind.${value}`) }))}
      />
      <GroupNameField
        form={form}
        name="name"
        kind={chosenKind}
        label={t('groups.to')}
        hint={t('groups.toHint')}
      />
      <DateField form={form} name="from" label={t('groups.from')} />
      <SubmitButton form={form} label={t('groups.move')} />
    </Sheet>
  );
}
