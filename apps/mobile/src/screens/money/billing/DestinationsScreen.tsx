import { type CheckoutMethod, checkoutMethods, type PaymentDestination } from '@pesantren/contract';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card, Section } from '../../../components/Card';
import { TextField } from '../../../components/form/TextFields';
import { Grid } from '../../../components/Layout';
import { Fact } from '../../../components/Row';
import { LoadedScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { askToConfirm } from '../../../stores/overlays';
import { MoneyButton } from '../MoneyButton';

function DestinationCard({ method, saved }: { method: CheckoutMethod; saved?: PaymentDestination }) {
  const labels = {
    provider: t(`finance.provider.${method}`),
    accountNumber: t('finance.accountNumber'),
    accountName: t('finance.accountName'),
  };
  const names = Object.keys(labels) as (keyof typeof labels)[];
  const removal = useAction(async () => {
    if (
      await askToConfirm({
        title: t('finance.removeDestination'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      })
    )
      await api.removePaymentDestination({ method });
  });
  return (
    <Section title={t(`money.methods.${method}`)}>
      <Card>
        {saved ? (
          names.map((name) => <Fact key={name} label={labels[name]} value={saved[name]} />)
        ) : (
          <Text color="inkSoft">{t('finance.noDestination')}</Text>
        )}
        <Grid>
          {saved && (
            <Button
              kind="danger"
              isSmall
              label={t('common.remove')}
              isBusy={removal.isBusy}
              onPress={removal.run}
            />
          )}
          <MoneyButton
            name="setPaymentDestination"
            kind="outline"
            isSmall
            label={t(saved ? 'common.edit' : 'common.add')}
            initial={saved ?? { method }}
            summary={t('finance.destinationsText')}
            fields={(form) =>
              names.map((name) => <TextField key={name} form={form} name={name} label={labels[name]} />)
            }
          />
        </Grid>
      </Card>
    </Section>
  );
}

export function DestinationsScreen() {
  return (
    <LoadedScreen title={t('finance.destinations')} resource={useResource('listPaymentDestinations', {})}>
      {({ items }) => (
        <>
          <Callout text={t('finance.destinationsText')} />
          {checkoutMethods.map((method) => (
            <DestinationCard
              key={method}
              method={method}
              saved={items.find((item) => item.method === method)}
            />
          ))}
        </>
      )}
    </LoadedScreen>
  );
}
