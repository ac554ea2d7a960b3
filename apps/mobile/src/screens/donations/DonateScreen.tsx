import { donationForm, formatRupiah, MIN_DONATION_RUPIAH } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import HeartIcon from 'lucide-react-native/icons/heart';
import { Callout } from '../../components/Callout';
import { Card, Section } from '../../components/Card';
import { SubmitButton } from '../../components/form/FormScreen';
import { RupiahField } from '../../components/form/TextFields';
import { Chips } from '../../components/inputs/Chips';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { useIsOnline } from '../../stores/connection';
import { ProgramCard } from './ProgramCard';

const usualAmounts = [25_000, 50_000, 100_000, 500_000];

export function DonateScreen({ id }: { id: string }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const resource = useResource('getDonationProgram', { id });
  const form = useEntryForm({
    schema: donationForm,
    initial: {},
    send: async ({ amount }) =>
      navigation.navigate('Pay', {
        order: { purpose: 'donation', targetId: id, amount },
        title: resource.data?.title ?? '',
      }),
  });

  return (
    <LoadedScreen
      title={t('donations.title')}
      resource={resource}
      footer={resource.data && <SubmitButton form={form} label={t('donations.give')} disabled={!isOnline} />}
    >
      {(program) => (
        <>
          <ProgramCard program={program} />
          {program.ownTotal > 0 && (
            <Callout
              icon={HeartIcon}
              text={t('donations.thanks', { amount: formatRupiah(program.ownTotal) })}
            />
          )}
          <RupiahField
            form={form}
            name="amount"
            label={t('donations.amount')}
            hint={t('donations.minimum', { amount: formatRupiah(MIN_DONATION_RUPIAH) })}
          />
          <Chips
            label={t('donations.usualAmounts')}
            choices={usualAmounts.map((value) => ({ value, label: formatRupiah(value) }))}
            value={form.watch('amount')}
            onPress={(amount) => form.setValue('amount', amount, { shouldValidate: true })}
          />
          {program.description ? (
            <Section title={t('donations.about')}>
              <Card>
                <Text selectable>{program.description}</Text>
              </Card>
            </Section>
          ) : null}
        </>
      )}
    </LoadedScreen>
  );
}
