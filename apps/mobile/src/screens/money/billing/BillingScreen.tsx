import {
  type BillingRun,
  endpoints,
  formatRupiah,
  monthOf,
  shiftDate,
  shiftMonth,
  validate,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import BadgePercentIcon from 'lucide-react-native/icons/badge-percent';
import BanIcon from 'lucide-react-native/icons/ban';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { Callout } from '../../../components/Callout';
import { Rows } from '../../../components/Card';
import { SelectField } from '../../../components/form/ChoiceFields';
import { DateField } from '../../../components/form/DateFields';
import { SubmitButton } from '../../../components/form/FormScreen';
import { RupiahField } from '../../../components/form/TextFields';
import { Loaded } from '../../../components/Loaded';
import { MonthStepper } from '../../../components/MonthGrid';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useAction } from '../../../hooks/useAction';
import { useDebounced } from '../../../hooks/useDebounced';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { useGroupsOfKind } from '../../../hooks/useGroupsOfKind';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday } from '../../../services/clock';
import { useIsOnline } from '../../../stores/connection';
import { askToConfirm, showToast } from '../../../stores/overlays';
import { joinWithDots } from '../../../utils/recordText';
import { monthText } from '../../../utils/timeText';

const USUAL_DUE_DAY = '10';
const DAYS_TO_PAY = 7;

/** This month's bills must not be overdue as they are issued. An earlier month's are arrears anyway. */
function usualDueDate(period: string): string {
  const [usual, today] = [`${period}-${USUAL_DUE_DAY}`, schoolToday()];
  return period === monthOf(today) && usual <= today ? shiftDate(today, DAYS_TO_PAY) : usual;
}

function BillingPreview({ run }: { run: BillingRun }) {
  return (
    <Loaded resource={useResource('previewBills', run)}>
      {({ count, total, ...others }) => (
        <Callout
          tone={count ? 'good' : 'neutral'}
          icon={ReceiptTextIcon}
          title={joinWithDots(t('finance.billCount', { count }), formatRupiah(total))}
          text={joinWithDots(
            ...(['atOwnRate', 'exempt', 'alreadyBilled'] as const).map(
              (key) => others[key] > 0 && t(`finance.preview.${key}`, { count: others[key] }),
            ),
          )}
        />
      )}
    </Loaded>
  );
}

export function BillingScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const classes = useGroupsOfKind('class');
  const thisMonth = monthOf(schoolToday());
  const schema = endpoints.generateBills.input;
  const [suggestedDate, suggestDate] = useState(usualDueDate(thisMonth));
  const [cancelledFor, setCancelledFor] = useState<string[]>([]);
  const form = useEntryForm({
    schema,
    initial: { period: thisMonth, dueDate: suggestedDate, class: '' },
    async send(run) {
      const { count, total } = await api.previewBills(run);
      if (!count) return showToast(t('finance.nothingToBill'));
      const question = {
        title: t('finance.generateQuestion', { count }),
        text: t('finance.generateEffect', { month: monthText(run.period), total: formatRupiah(total) }),
        confirmLabel: t('finance.yesGenerate'),
      };
      if (await askToConfirm(question)) showToast(t('finance.generated', await api.generateBills(run)));
    },
  });
  const values = form.watch();
  const { period } = values;
  // Compared as text, since the form gives a new object at each render.
  const settledRun = validate(schema, JSON.parse(useDebounced(JSON.stringify(values)))).value;

  function stepMonth(by: number) {
    const next = shiftMonth(period, by);
    form.setValue('period', next);
    setCancelledFor([]);
    if (values.dueDate && values.dueDate !== suggestedDate) return;
    form.setValue('dueDate', usualDueDate(next));
    suggestDate(usualDueDate(next));
  }

  const voidLabel = t('finance.voidMonth', { month: monthText(period) });
  const voiding = useAction(async () => {
    const scope = values.class || t('common.allClasses');
    const question = {
      title: `${voidLabel}?`,
      text: t('finance.voidMonthEffect', { scope }),
      confirmLabel: t('money.yesCancel'),
    };
    if (!(await askToConfirm({ ...question, isDestructive: true }))) return;
    const outcome = await api.voidMonthBills({ period, class: values.class });
    showToast(t('finance.voided', { count: outcome.count }));
    setCancelledFor(outcome.cancelledFor);
  });

  return (
    <Screen
      title={t('finance.billing')}
      footer={<SubmitButton form={form} label={t('finance.generate')} disabled={!isOnline} />}
    >
      <Rows>
        <MonthStepper
          title={monthText(period)}
          onPrevious={() => stepMonth(-1)}
          onNext={() => stepMonth(1)}
        />
      </Rows>
      <RupiahField form={form} name="amount" label={t('finance.perStudent')} />
      <DateField
        form={form}
        name="dueDate"
        label={t('finance.dueDate')}
        hint={values.dueDate && values.dueDate < schoolToday() ? t('finance.duePassed') : undefined}
      />
      <SelectField
        form={form}
        name="class"
        label={t('students.roster.class')}
        choices={[{ value: '', label: t('common.allClasses') }, ...classes.choices]}
      />
      {settledRun && <BillingPreview run={settledRun} />}
      {cancelledFor.length > 0 && (
        <Callout tone="waiting" text={t('finance.checkoutsCancelled', { names: cancelledFor.join(', ') })} />
      )}
      <Rows>
        <Row
          icon={BadgePercentIcon}
          title={t('finance.rates')}
          caption={t('finance.ratesText')}
          onPress={() => navigation.navigate('TuitionRates')}
        />
        <Row
          icon={BanIcon}
          tone="bad"
          title={voidLabel}
          caption={t('finance.voidMonthText')}
          onPress={voiding.run}
        />
      </Rows>
    </Screen>
  );
}
