import { instantAt, isCalendarDate, schoolDate, schoolTime, zoneLabel } from '@pesantren/contract';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales/translate';
import { schoolZone } from '../../services/clock';
import { DateInput } from '../inputs/DateInput';
import { Inline } from '../Layout';
import { Labelled } from './Labelled';
import { type FieldProps, useField } from './useField';

/** The form holds `YYYY-MM-DD`, or `HH:mm` in time mode. */
export function DateField<Values extends FieldValues>({
  mode = 'date',
  ...props
}: FieldProps<Values> & { mode?: 'date' | 'time' }) {
  const { value, onChange, frame } = useField(props, '');
  return (
    <Labelled {...frame}>
      <DateInput label={props.label} mode={mode} value={value} onChange={onChange} />
    </Labelled>
  );
}

/** A date and a time on the school's clock. The form holds the instant, or `DATE TIME` while one is missing. */
export function InstantField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value, onChange, frame } = useField(props, '');
  const zone = schoolZone();
  const [date = '', time = ''] = value.endsWith('Z')
    ? [schoolDate(value, zone), schoolTime(value, zone)]
    : value.split(' ');
  const change = (newDate: string, newTime: string) =>
    onChange(
      isCalendarDate(newDate) && newTime ? instantAt(newDate, newTime, zone) : `${newDate} ${newTime}`,
    );
  return (
    <Labelled {...frame} label={`${props.label} (${zoneLabel(zone)})`}>
      <Inline gap="s" wraps>
        <View style={styles.date}>
          <DateInput
            label={props.label}
            mode="date"
            value={date}
            onChange={(picked) => change(picked, time)}
          />
        </View>
        <View style={styles.time}>
          <DateInput
            label={t('common.timeOf', { label: props.label })}
            mode="time"
            value={time}
            onChange={(picked) => change(date, picked)}
          />
        </View>
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 170 },
  time: { flexGrow: 1, flexBasis: 136 },
});
