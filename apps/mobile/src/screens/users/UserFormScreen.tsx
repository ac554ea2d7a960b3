import { endpoints, groupKinds, type ManagedUser, staffRoles } from '@pesantren/contract';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { AssignedGroupsField } from '../../components/form/GroupFields';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { roleChoices } from '../../utils/peopleText';

export function UserFormScreen({ user }: { user?: ManagedUser }) {
  const form = useEntryForm({
    schema: endpoints.addUser.input,
    initial: {
      phone: user?.phone ?? '',
      name: user?.name ?? '',
      roles: staffRoles.filter((role) => user?.roles.includes(role)),
      groups: user?.groups ?? [],
    },
    send({ phone, ...values }) {
      const fields = { ...values, groups: values.roles.includes('teacher') ? values.groups : [] };
      return user ? api.updateUser({ id: user.id, ...fields }) : api.addUser({ phone, ...fields });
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
      {form.watch('roles').includes('teacher') &&
        groupKinds.map((kind) => (
          <AssignedGroupsField
            key={kind}
            form={form}
            name="groups"
            kind={kind}
            label={t(`users.teaches.${kind}`)}
          />
        ))}
    </FormScreen>
  );
}
