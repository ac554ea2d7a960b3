import { type Announcement, announcementTypes, endpoints } from '@pesantren/contract';
import { StyleSheet } from 'react-native';
import { CheckField, ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';

export function WriteAnnouncementScreen({ item }: { item?: Announcement }) {
  const { type = 'announcement', title = '', body = '', eventDate } = item ?? {};
  const form = useEntryForm({
    schema: endpoints.publishAnnouncement.input,
    initial: { type, title, body, eventDate: eventDate ?? '', push: false },
    send({ push, ...values }) {
      const written = { ...values, eventDate: values.type === 'schedule' ? values.eventDate : null };
      return item
        ? api.editAnnouncement({ ...written, id: item.id })
        : api.publishAnnouncement({ ...written, push });
    },
  });
  return (
    <FormScreen
      title={t(item ? 'news.edit' : 'news.write')}
      form={form}
      submitLabel={t(item ? 'common.save' : 'news.publish')}
      doneText={t(item ? 'common.saved' : 'news.published')}
    >
      <ChoiceField
        form={form}
        name="type"
        label={t('news.kind')}
        choices={announcementTypes.map((value) => ({ value, label: t(`news.type.${value}`) }))}
      />
      <TextField form={form} name="title" label={t('news.title')} />
      {form.watch('type') === 'schedule' && (
        <DateField form={form} name="eventDate" label={t('news.eventDate')} />
      )}
      <TextField form={form} name="body" label={t('news.body')} multiline style={styles.article} />
      {!item && <CheckField form={form} name="push" label={t('news.push')} hint={t('news.pushHint')} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ article: { minHeight: 200 } });
