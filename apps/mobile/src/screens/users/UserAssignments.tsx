import {
  type AssignmentInput,
  assignmentRoles,
  type Group,
  type GroupKind,
  groupKinds,
  type InputOf,
  nextTerm,
  type SchoolSettings,
  subjectNames,
  taughtKinds,
  termDates,
  termOf,
} from '@pesantren/contract';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Labelled } from '../../components/form/Labelled';
import { useField } from '../../components/form/useField';
import { IconButton } from '../../components/IconButton';
import { Chips } from '../../components/inputs/Chips';
import { DateInput } from '../../components/inputs/DateInput';
import { Select } from '../../components/inputs/Select';
import { Inline, Stack } from '../../components/Layout';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { errorText } from '../../utils/errorText';
import { assignmentRoleText, assignmentText } from '../../utils/groupText';
import { joinWithDots } from '../../utils/recordText';
import { dateText } from '../../utils/timeText';

type UserEntry = InputOf<'addUser'>;

/** `Wali kelas · Fikih · mulai 1 Juli 2027`. A first day shows only while it is still to come. */
export const termsText = (school: SchoolSettings, { from, ...held }: AssignmentInput): string =>
  joinWithDots(
    assignmentText(held, subjectNames(school, held.subjectIds)),
    from && from > schoolToday() && t('users.assignment.starts', { date: dateText(from) }),
  );

const isSame = (one: Group, other: Group) => one.kind === other.kind && one.name === other.name;

/** Today's groups, and those that the next term brings. */
function useAssignableGroups() {
  const { school } = useMe();
  const current = useResource('listGroups', {});
  const date = termDates(nextTerm(termOf(schoolToday(), school)), school).first;
  const coming = useResource('listGroups', { date }).data?.items ?? [];
  const known = current.data?.items ?? [];
  const groups = [...known, ...coming.filter((group) => !known.some((other) => isSame(group, other)))];
  const led = useResource('listGroupsWithLeads', {}).data?.items.filter(({ leads }) => leads.length);
  return {
    groups,
    /** Families are shown a group's leads, so whoever joins a group that has one only teaches in it. */
    usualRole: (group: Group) => (led?.some((other) => isSame(group, other)) ? 'teacher' : 'lead'),
    hint: current.data
      ? !groups.length && t('users.noGroups')
      : Boolean(current.error) && errorText(current.error),
  };
}

interface SheetProps {
  assignment: AssignmentInput;
  onChange: (changes: Partial<AssignmentInput>) => void;
  onClose: () => void;
}

function AssignmentSheet({ assignment, onChange, onClose }: SheetProps) {
  const { kind, name, role = 'lead', subjectIds = [], from = schoolToday() } = assignment;
  const subjects = useMe().school.curriculum.filter(
    ({ id, isRetired }) => !isRetired || subjectIds.includes(id),
  );
  const toggled = (id: string) =>
    subjectIds.includes(id) ? subjectIds.filter((other) => other !== id) : [...subjectIds, id];
  return (
    <Sheet title={name} onClose={onClose}>
      <Labelled
        label={t('users.assignment.role')}
        hint={kind === 'class' ? t('users.assignment.roleHint') : undefined}
      >
        <Chips
          label={t('users.assignment.role')}
          choices={assignmentRoles.map((value) => ({ value, label: assignmentRoleText(kind, value) }))}
          value={role}
          onPress={(chosen) => onChange({ role: chosen })}
        />
      </Labelled>
      {taughtKinds.includes(kind) && subjects.length > 0 && (
        <Labelled label={t('staff.scores.subject')} hint={t('users.assignment.subjectsHint')}>
          <Chips
            label={t('staff.scores.subject')}
            choices={subjects.map((subject) => ({ value: subject.id, label: subject.name }))}
            value={subjectIds}
            onPress={(id) => onChange({ subjectIds: toggled(id) })}
          />
        </Labelled>
      )}
      <Labelled label={t('users.assignment.from')}>
        <DateInput
          label={t('users.assignment.from')}
          mode="date"
          value={from ?? ''}
          onChange={(day) => onChange({ from: day || null })}
        />
      </Labelled>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

/** A picker for each kind of group in use adds an assignment, whose row opens its terms. */
export function AssignmentsField({ form }: { form: EntryForm<UserEntry> }) {
  const { school } = useMe();
  const {
    value: assigned,
    onChange,
    frame,
  } = useField<AssignmentInput[], UserEntry>({ form, name: 'groups', label: t('users.assigned') }, []);
  const { groups, usualRole, hint } = useAssignableGroups();
  const [openGroup, open] = useState<Group>();
  const opened = openGroup && assigned.find((held) => isSame(held, openGroup));
  const kinds = groupKinds.filter((kind) => [...groups, ...assigned].some((group) => group.kind === kind));

  function renderKind(kind: GroupKind) {
    const label = t(`users.teaches.${kind}`);
    const ofKind = assigned.filter((held) => held.kind === kind);
    const free = groups.filter((group) => group.kind === kind && !ofKind.some((held) => isSame(held, group)));
    return (
      <Stack key={kind} gap="s">
        <Labelled label={label}>
          <Select
            label={label}
            choices={free.map(({ name }) => ({ value: name, label: name }))}
            value={undefined}
            onChange={(name) =>
              onChange([...assigned, { kind, name, role: usualRole({ kind, name }), subjectIds: [] }])
            }
          />
        </Labelled>
        {ofKind.length > 0 && (
          <Rows>
            {ofKind.map((held) => (
              <Inline key={held.name} gap="s">
                <Stack fills>
                  <Row title={held.name} caption={termsText(school, held)} onPress={() => open(held)} />
                </Stack>
                <IconButton
                  icon={XIcon}
                  label={t('users.assignment.end', { name: held.name })}
                  onPress={() => onChange(assigned.filter((other) => other !== held))}
                />
              </Inline>
            ))}
          </Rows>
        )}
      </Stack>
    );
  }

  return (
    <Labelled ref={frame.ref} error={frame.error} hint={hint || undefined}>
      <Stack gap="l">{(kinds.length ? kinds : (['class'] as const)).map(renderKind)}</Stack>
      {opened && (
        <AssignmentSheet
          assignment={opened}
          onChange={(changes) =>
            onChange(assigned.map((held) => (held === opened ? { ...held, ...changes } : held)))
          }
          onClose={() => open(undefined)}
        />
      )}
    </Labelled>
  );
}
