import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { currentLanguage, t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { dateFace, Opener } from './Opener';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, or blank. */
  value: string;
  onChange: (value: string) => void;
}

/** The platform's date or time picker. It deals in wall-clock values, so the phone's own zone plays no part. */
export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const [draft, setDraft] = useState<Date>();
  const isDate = mode === 'date';
  const choose = (picked: Date) => onChange(format(picked, isDate ? 'yyyy-MM-dd' : 'HH:mm'));

  function open() {
    const shown = parseISO(isDate ? `${value || schoolToday()}T12:00` : `2000-01-01T${value || '12:00'}`);
    if (Platform.OS === 'ios') setDraft(shown);
    else
      DateTimePickerAndroid.open({
        mode,
        value: shown,
        is24Hour: true,
        onValueChange: (_event, picked) => choose(picked),
      });
  }

  return (
    <>
      <Opener label={label} {...dateFace(mode, value)} onPress={open} />
      {draft && (
        <Sheet title={label} onClose={() => setDraft(undefined)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={currentLanguage()}
            value={draft}
            onValueChange={(_event, picked) => setDraft(picked)}
          />
          <Button
            label={t('common.done')}
            onPress={() => {
              choose(draft);
              setDraft(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
