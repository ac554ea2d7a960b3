import { endpoints, isCalendarDate, monthOf } from '@pesantren/contract';
import DownloadIcon from 'lucide-react-native/icons/download';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Callout } from '../../components/Callout';
import { ChoiceField, SelectField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { SubmitButton } from '../../components/form/FormScreen';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { shareFile } from '../../services/shareFile';
import { fileNameOf } from '../../utils/fileName';

export function RecapScreen() {
  const today = schoolToday();
  const form = useEntryForm({
    schema: endpoints.exportAttendance.input,
    initial: { kind: 'class', name: '', first: `${monthOf(today)}-01`, last: today },
    send: async (recap) =>
      shareFile(
        fileNameOf('xlsx', t('today.recap.title'), recap.name, recap.first, recap.last),
        await api.exportAttendance(recap),
      ),
  });
  const [kind, name, last] = useWatch({ control: form.control, name: ['kind', 'name', 'last'] });
  // Last year's classes are offered for last year's period.
  const groups = usePages('listGroups', isCalendarDate(last) && last < today ? { date: last } : {});
  const kinds = [...new Set(groups.data?.map((group) => group.kind))];
  const ofKind = groups.data?.filter((group) => group.kind === kind) ?? [];
  const first = ofKind[0] ?? groups.data?.[0];
  const isOffered = ofKind.some((group) => group.name === name);
  useEffect(() => {
    if (isOffered || !first) return;
    form.setValue('kind', first.kind);
    form.setValue('name', first.name);
  });

  return (
    <Screen
      title={t('today.recap.title')}
      footer={
        <SubmitButton form={form} icon={DownloadIcon} label={t('common.download')} disabled={!isOffered} />
      }
    >
      <Text color="inkSoft">{t('today.recap.hint')}</Text>
      <DateField form={form} name="first" label={t('today.recap.first')} />
      <DateField form={form} name="last" label={t('today.recap.last')} />
      <Loaded resource={groups}>
        {() =>
          first ? (
            <>
              {kinds.length > 1 && (
                <ChoiceField
                  form={form}
                  name="kind"
                  label={t('groups.kind')}
                  choices={kinds.map((value) => ({ value, label: t(`records.groupKind.${value}`) }))}
                />
              )}
              <SelectField
                form={form}
                name="name"
                label={t('staff.group')}
                choices={ofKind.map((group) => ({ value: group.name, label: group.name }))}
              />
            </>
          ) : (
            <Callout tone="waiting" text={t('today.recap.noGroups')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
