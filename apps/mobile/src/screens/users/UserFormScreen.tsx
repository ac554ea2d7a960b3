import {
  endpoints,
  type InputOf,
  type ManagedUser,
  type NumberHolder,
  staffRoles,
} from '@pesantren/contract';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { CallError } from '../../services/callError';
import { askToConfirm } from '../../stores/overlays';
import { nameOfUser, roleChoices, rolesText } from '../../utils/peopleText';
import { phoneText } from '../../utils/recordText';
import { AssignmentsField } from './UserAssignments';

/** If the number is someone's already, it names them and asks. */
async function addUser(entry: InputOf<'addUser'>) {
  try {
    return await api.addUser(entry);
  } catch (error) {
    if (!(error instanceof CallError && error.code === 'phone_has_account')) throw error;
    const holder = error.details.holder as NumberHolder;
    const name = nameOfUser(holder);
    const isMeant = await askToConfirm({
      title: t('users.holderQuestion', { name }),
      text: t('users.holderEffect', {
        name,
        phone: phoneText(entry.phone),
        held: rolesText(holder.roles),
        roles: rolesText(entry.roles) || '–',
      }),
      confirmLabel: t('users.holderConfirm'),
    });
    if (!isMeant) throw error;
    return api.addUser({ ...entry, holderId: holder.id });
  }
}

export function UserFormScreen({ user }: { user?: ManagedUser }) {
  const form = useEntryForm({
    schema: endpoints.addUser.input,
    initial: {
      phone: user?.phone ?? '',
      name: user?.name ?? '',
      roles: staffRoles.filter((role) => user?.roles.includes(role)),
      groups: user?.groups ?? [],
    },
    fieldOfError: { phone_has_account: 'phone', name_in_review: 'name' },
    send({ phone, ...values }) {
      const fields = { ...values, groups: values.roles.includes('teacher') ? values.groups : [] };
      return user ? api.updateUser({ id: user.id, ...fields }) : addUser({ phone, ...fields });
    },
  });
  return (
    <FormScreen title={t(user ? 'users.edit' : 'users.add')} form={form}>
      {!user && (
        <TextField
          form={form}
          name="phone"
          label={t('auth.phone')}
          hint={t('users.phoneHint')}
          inputMode="tel"
          autoComplete="off"
        />
      )}
      <TextField form={form} name="name" label={t('auth.name')} autoCapitalize="words" autoComplete="off" />
      <ChoiceField
        form={form}
        name="roles"
        label={t('users.roles')}
        hint={t('users.rolesHint')}
        choices={roleChoices(staffRoles)}
      />
      {form.watch('roles').includes('teacher') && <AssignmentsField form={form} />}
    </FormScreen>
  );
}
