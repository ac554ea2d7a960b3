import { endpoints, formatRupiah } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import BadgePercentIcon from 'lucide-react-native/icons/badge-percent';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { StudentField } from '../../../components/form/ChoiceFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { RupiahField } from '../../../components/form/TextFields';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { type ItemOf, usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { joinWithDots } from '../../../utils/recordText';

export function TuitionRatesScreen() {
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('finance.rates')}
      pages={usePages('listTuitionRates', {})}
      empty={{ icon: BadgePercentIcon, title: t('finance.noRates'), text: t('finance.ratesText') }}
      footer={
        <Button icon={PlusIcon} label={t('common.add')} onPress={() => navigation.navigate('TuitionRate')} />
      }
      renderItem={(rate) => (
        <Row
          title={rate.student.name}
          caption={joinWithDots(rate.student.studentNo, rate.student.class)}
          trailing={<Text variant="strong">{formatRupiah(rate.amount)}</Text>}
          onPress={() => navigation.navigate('TuitionRate', { rate })}
        />
      )}
    />
  );
}

export function TuitionRateScreen({ rate }: { rate?: ItemOf<'listTuitionRates'> }) {
  const navigation = useNavigation();
  const form = useEntryForm({
    schema: endpoints.setTuitionRate.input,
    initial: { studentId: rate?.student.id, amount: rate?.amount },
    send: api.setTuitionRate,
  });
  const removal = useAction(async (studentId: string) => {
    await api.removeTuitionRate({ studentId });
    navigation.goBack();
  });
  return (
    <FormScreen title={t('finance.rates')} subtitle={rate?.student.name} form={form}>
      {!rate && <StudentField form={form} name="studentId" label={t('common.student')} />}
      <RupiahField form={form} name="amount" label={t('finance.perMonth')} hint={t('finance.rateHint')} />
      {rate && (
        <Button
          kind="outline"
          label={t('finance.removeRate')}
          isBusy={removal.isBusy}
          onPress={() => removal.run(rate.student.id)}
        />
      )}
    </FormScreen>
  );
}
