import { type GroupKind, groupKinds } from '@pesantren/contract';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { EntryForm } from '../../hooks/useEntryForm';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { Button } from '../Button';
import { GroupNameField } from './GroupFields';

/** A field for each kind of group that the school uses. The other kinds wait behind a button. */
export function StudentGroupFields<Values extends Partial<Record<GroupKind, string>>>({
  form,
}: {
  form: EntryForm<Values>;
}) {
  const groups = usePages('listGroups', {}).data ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const initial = form.formState.defaultValues as Partial<Values> | undefined;
  const kinds = groupKinds.filter(
    (kind) => showsAll || kind === 'class' || initial?.[kind] || groups.some((group) => group.kind === kind),
  );
  return (
    <>
      {kinds.map((kind) => (
        <GroupNameField
          key={kind}
          form={form}
          name={kind as FieldPath<Values>}
          kind={kind}
          label={t(`records.groupKind.${kind}`)}
        />
      ))}
      {kinds.length < groupKinds.length && (
        <Button
          kind="outline"
          isSmall
          icon={PlusIcon}
          label={t('students.roster.otherGroups')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
