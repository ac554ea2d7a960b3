import {
  EVERY_DAY,
  field,
  type Group,
  type GroupKind,
  groupKinds,
  type SchoolSession,
  sessionRules,
  shape,
} from '@pesantren/contract';
import PlusIcon from 'lucide-react-native/icons/plus';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/inputs/Toggles';
import { Inline, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';

const typedSession = shape.object({
  key: shape.orBlank(field.id),
  name: field.label,
  startsAt: field.timeOfDay,
  ...sessionRules,
});
const typedSessions = shape.object({ sessions: shape.list(typedSession) });

/** Rolls refer to a session by its key. One made from the name still reads well after the session is removed. */
function withKeys<Session extends Pick<SchoolSession, 'key' | 'name'>>(sessions: Session[]): Session[] {
  const taken = new Set(sessions.map(({ key }) => key));
  return sessions.map((session) => {
    if (session.key) return session;
    const stem = session.name.toLowerCase().slice(0, 36).trim();
    let key = stem;
    for (let number = 2; taken.has(key); number++) key = `${stem} ${number}`;
    taken.add(key);
    return { ...session, key };
  });
}

/** The kinds that the school uses, and the one that the session has. */
const kindChoices = (groups: readonly Group[], own: GroupKind) =>
  groupKinds
    .filter((kind) => kind === 'class' || kind === own || groups.some((group) => group.kind === kind))
    .map((value) => ({ value, label: t(`records.groupKind.${value}`) }));

export function SchoolSessionsScreen() {
  const [sessionsBefore] = useState(useMe().school.sessions);
  const groups = usePages('listGroups', {}).data ?? [];
  const weekdays = t('common.shortWeekdays')
    .split(' ')
    .map((label, value) => ({ value, label }));
  const form = useEntryForm({
    schema: typedSessions,
    initial: { sessions: sessionsBefore },
    send: ({ sessions }) =>
      api.updateSchool({
        sessions: withKeys(sessions).sort((a, b) => a.startsAt.localeCompare(b.startsAt)),
        sessionsBefore,
      }),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'sessions' });
  return (
    <FormScreen title={t('school.settings.sessions')} form={form}>
      <Text color="inkSoft">{t('school.settings.sessionsHint')}</Text>
      {fields.map(({ id, kind }, index) => (
        <Card key={id}>
          <TextField form={form} name={`sessions.${index}.name`} label={t('school.settings.sessionName')} />
          <Inline style={styles.timeLine}>
            <Stack fills>
              <DateField
                form={form}
                mode="time"
                name={`sessions.${index}.startsAt`}
                label={t('school.settings.sessionStart')}
              />
            </Stack>
            <IconButton
              icon={Trash2Icon}
              label={t('school.settings.removeSession')}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
            />
          </Inline>
          {kindChoices(groups, kind).length > 1 && (
            <ChoiceField
              form={form}
              name={`sessions.${index}.kind`}
              label={t('school.settings.sessionKind')}
              choices={kindChoices(groups, kind)}
            />
          )}
          <ChoiceField
            form={form}
            name={`sessions.${index}.weekdays`}
            label={t('school.settings.sessionDays')}
            choices={weekdays}
          />
          <Controller
            control={form.control}
            name={`sessions.${index}.tellsGuardians`}
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                label={t('today.tellsGuardians')}
                caption={t('today.tellsGuardiansHint')}
                value={value !== false}
                onChange={onChange}
              />
            )}
          />
        </Card>
      ))}
      <Button
        kind="outline"
        icon={PlusIcon}
        label={t('school.settings.addSession')}
        onPress={() => append({ key: '', name: '', startsAt: '', kind: 'class', weekdays: EVERY_DAY })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ timeLine: { alignItems: 'flex-end' } });
