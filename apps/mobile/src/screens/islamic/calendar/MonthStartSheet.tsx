import { endpoints } from '@pesantren/contract';
import type { HijriMonth } from '@pesantren/islamic';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/form/ChoiceFields';
import { SubmitButton } from '../../../components/form/FormScreen';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/useAction';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { weekdayDateText } from '../../../utils/timeText';
import { hijriDateText } from './useHijriMonths';

interface Props {
  month: HijriMonth;
  /** The dates on which it can begin. */
  starts: string[];
  /** Whether the school has entered a start for it, also one that does not hold. */
  isEntered: boolean;
  onClose: () => void;
}

export function MonthStartSheet({ month: { year, month, startsOn }, starts, isEntered, onClose }: Props) {
  const form = useEntryForm({
    schema: endpoints.setMonthStart.input,
    initial: { year, month, startsOn },
    send: (start) => api.setMonthStart(start).then(onClose),
  });
  const clearing = useAction(() => api.clearMonthStart({ year, month }).then(onClose));
  return (
    <Sheet title={t('islamic.hijri.setStart')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="startsOn"
        label={t('islamic.hijri.fallsOn', { date: hijriDateText({ year, month, day: 1 }) })}
        hint={t('islamic.hijri.setStartHint')}
        choices={starts.map((value) => ({ value, label: weekdayDateText(value) }))}
      />
      <SubmitButton form={form} />
      {isEntered && (
        <Button
          kind="outline"
          label={t('islamic.hijri.useComputed')}
          isBusy={clearing.isBusy}
          onPress={clearing.run}
        />
      )}
    </Sheet>
  );
}
