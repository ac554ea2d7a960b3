import { endpoints, type Group, type GroupActivity } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { CheckField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Select } from '../../components/inputs/Select';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDownload } from '../../hooks/useDownload';
import { useEntryForm } from '../../hooks/useEntryForm';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { PhotosField } from './ActivityPhotos';
import { activityLine } from './entryLines';
import { Logbook } from './Logbook';
import { ParticipantsField } from './ParticipantsField';
import { useActivityDraft } from './useActivityDraft';
import { useGroupChoice, useOwnGroups } from './useGroupChoice';
import { NoGroupScreen } from './NoGroupScreen';

export function ActivitiesScreen() {
  const groups = useOwnGroups();
  const navigation = useNavigation();
  const { group, picker } = useGroupChoice(groups.data ?? [], 'activities');
  const pages = usePages('listGroupActivities', group ?? null);
  if (!group) return <NoGroupScreen title={t('staff.activity.title')} groups={groups} />;
  return (
    <Logbook
      title={t('staff.activity.title')}
      header={<Select {...picker} />}
      pages={pages}
      empty={{ icon: SparklesIcon, title: t('staff.activity.none'), text: t('staff.shownToFamily') }}
      add={{ label: t('staff.activity.add'), onPress: () => navigation.navigate('NewActivity', { group }) }}
      lineOf={(activity) => activityLine(activity, navigation, group)}
    />
  );
}

function ActivityForm({ group, activity }: { group?: Group; activity?: GroupActivity }) {
  const {
    title = '',
    date = schoolToday(),
    note = '',
    isAchievement = false,
    records = [],
    photoIds = [],
  } = activity ?? {};
  const { photos, setPhotos, hasUnsentPhotos, save } = useActivityDraft(activity);
  const form = useEntryForm({
    schema: endpoints.addActivity.input,
    initial: { title, date, note, isAchievement, studentIds: records.map(({ studentId }) => studentId) },
    send: save,
  });
  return (
    <FormScreen
      form={form}
      title={t(activity ? 'staff.correction' : 'staff.activity.add')}
      subtitle={activity?.title ?? group?.name}
      hasOtherChanges={photos.length !== photoIds.length || photos.some((photo) => typeof photo !== 'string')}
      footer={
        hasUnsentPhotos &&
        !form.isBusy && (
          <Text variant="caption" isCentred>
            {t('activities.form.photosUnsent')}
          </Text>
        )
      }
    >
      <TextField form={form} name="title" label={t('staff.activity.name')} />
      <DateField form={form} name="date" label={t('staff.date')} />
      <TextField form={form} name="note" label={t('staff.note')} hint={t('staff.optional')} multiline />
      <CheckField form={form} name="isAchievement" label={t('activities.form.isAchievement')} />
      <PhotosField photos={photos} onChange={setPhotos} />
      <ParticipantsField form={form} firstGroup={group} records={records} />
    </FormScreen>
  );
}

export const NewActivityScreen = ({ group }: { group: Group }) => <ActivityForm group={group} />;

/** Read afresh, since saving a stale list of participants would drop the newer ones. */
export function ActivityCorrectionScreen({ id, group }: { id: string; group?: Group }) {
  const resource = useDownload(() => api.getActivity({ id }));
  if (resource.data) return <ActivityForm group={group} activity={resource.data} />;
  return (
    <LoadedScreen title={t('staff.correction')} resource={resource}>
      {() => null}
    </LoadedScreen>
  );
}
