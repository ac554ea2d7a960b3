import { type FieldFault, type Group, groupKinds, type InputOf, schoolDate } from '@pesantren/contract';
import { useWatch } from 'react-hook-form';
import { Labelled } from '../../../components/form/Labelled';
import { useField } from '../../../components/form/useField';
import { Chips } from '../../../components/inputs/Chips';
import { Loaded } from '../../../components/Loaded';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { schoolToday, schoolZone } from '../../../services/clock';
import { faultText } from '../../../utils/errorText';

type NewLeave = InputOf<'grantLeave'>;

const wordFault = (fault: FieldFault) =>
  fault.code === 'too_few' ? t('permits.leave.noGroupChosen') : faultText(fault);

interface ChoicesProps {
  /** The leave's first day, which may lie in the next school year. */
  date: string;
  chosen: Group[];
  onChange: (groups: Group[]) => void;
}

function GroupChoices({ date, chosen, onChange }: ChoicesProps) {
  return (
    <Loaded resource={useResource('listGroups', { date })}>
      {({ items }) =>
        groupKinds.map((kind) => {
          const namesIn = (groups: Group[]) =>
            groups.filter((group) => group.kind === kind).map(({ name }) => name);
          const ticked = namesIn(chosen);
          // One that was ticked for another date stays in sight, so that it can be unticked.
          const names = [...new Set([...namesIn(items), ...ticked])];
          const label = t(`records.groupKind.${kind}`);
          const toggle = (name: string) =>
            onChange(
              ticked.includes(name)
                ? chosen.filter((group) => group.kind !== kind || group.name !== name)
                : [...chosen, { kind, name }],
            );
          return (
            names.length > 0 && (
              <Labelled key={kind} label={label}>
                <Chips
                  label={label}
                  choices={names.map((name) => ({ value: name, label: name }))}
                  value={ticked}
                  onPress={toggle}
                />
              </Labelled>
            )
          );
        })
      }
    </Loaded>
  );
}

/** The form holds no list for the whole school. An empty one is refused. */
export function LeaveGroupsField({ form }: { form: EntryForm<NewLeave> }) {
  const label = t('permits.leave.who');
  const { onChange, frame } = useField<Group[] | '', NewLeave>(
    { form, name: 'groups', label },
    '',
    wordFault,
  );
  const [from, groups] = useWatch({ control: form.control, name: ['from', 'groups'] });
  const firstDay = from.endsWith('Z') ? schoolDate(from, schoolZone()) : '';
  return (
    <>
      <Labelled {...frame}>
        <Chips
          label={label}
          choices={(['wholeSchool', 'someGroups'] as const).map((value) => ({
            value,
            label: t(`permits.leave.${value}`),
          }))}
          value={groups ? 'someGroups' : 'wholeSchool'}
          onPress={(scope) => onChange(scope === 'wholeSchool' ? '' : groups || [])}
        />
      </Labelled>
      {groups ? (
        <GroupChoices
          date={firstDay > schoolToday() ? firstDay : schoolToday()}
          chosen={groups}
          onChange={onChange}
        />
      ) : null}
    </>
  );
}
