import { type Holiday, holidayFields, shape } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { periodText } from './periodText';

function HolidayRows({ title, holidays }: { title: string; holidays: Holiday[] }) {
  const navigation = useNavigation();
  if (!holidays.length) return null;
  return (
    <Section title={title}>
      <Rows>
        {holidays.map((holiday) => (
          <Row
            key={holiday.id}
            title={holiday.name}
            caption={periodText(holiday)}
            onPress={() => navigation.navigate('SchoolHoliday', { holiday })}
          />
        ))}
      </Rows>
    </Section>
  );
}

export function HolidaysScreen() {
  const navigation = useNavigation();
  const { holidays } = useMe().school;
  const today = schoolToday();
  return (
    <Screen
      title={t('school.holidays.title')}
      footer={
        <Button
          icon={PlusIcon}
          label={t('school.holidays.add')}
          onPress={() => navigation.navigate('SchoolHoliday', {})}
        />
      }
    >
      {!holidays.length && (
        <Placeholder
          icon={CalendarOffIcon}
          title={t('school.holidays.none')}
          text={t('school.holidays.hint')}
        />
      )}
      <HolidayRows
        title={t('school.holidays.ahead')}
        holidays={holidays.filter(({ last }) => last >= today)}
      />
      <HolidayRows
        title={t('school.holidays.past')}
        holidays={holidays.filter(({ last }) => last < today).reverse()}
      />
    </Screen>
  );
}

const typedHoliday = shape.object({ ...holidayFields, last: shape.optional(holidayFields.last) });

export function HolidayScreen({ holiday }: { holiday?: Holiday }) {
  const navigation = useNavigation();
  const form = useEntryForm({
    schema: typedHoliday,
    initial: { name: holiday?.name ?? '', first: holiday?.first ?? '', last: holiday?.last ?? '' },
    send: ({ name, first, last = first }) =>
      holiday
        ? api.correctHoliday({ id: holiday.id, name, first, last })
        : api.addHoliday({ name, first, last }),
  });

  async function remove(id: string) {
    await api.removeHoliday({ id });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(holiday ? 'school.holidays.correct' : 'school.holidays.add')}
      form={form}
      action={
        holiday && (
          <DestructiveButton kind="icon" label={t('school.holidays.remove')} act={() => remove(holiday.id)} />
        )
      }
    >
      <TextField form={form} name="name" label={t('school.holidays.name')} />
      <DateField form={form} name="first" label={t('school.terms.first')} />
      <DateField
        form={form}
        name="last"
        label={t('school.terms.last')}
        hint={holiday ? undefined : t('school.holidays.lastHint')}
      />
    </FormScreen>
  );
}
