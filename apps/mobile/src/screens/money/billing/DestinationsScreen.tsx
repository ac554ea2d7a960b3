import { type CheckoutMethod, checkoutMethods, type PaymentDestination } from '@pesantren/contract';
import { Callout } from '../../../components/Callout';
import { Card, Section } from '../../../components/Card';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { TextField } from '../../../components/form/TextFields';
import { Grid } from '../../../components/Layout';
import { Fact } from '../../../components/Row';
import { LoadedScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { MoneyButton } from '../MoneyButton';

function DestinationCard({ method, saved }: { method: CheckoutMethod; saved?: PaymentDestination }) {
  const labels = {
    provider: t(`finance.provider.${method}`),
    accountNumber: t('finance.accountNumber'),
    accountName: t('finance.accountName'),
  };
  const names = Object.keys(labels) as (keyof typeof labels)[];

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
            <DestructiveButton
              label={t('common.remove')}
              question={t('finance.removeDestination')}
              act={() => api.removePaymentDestination({ method })}
            />
          )}
          <MoneyButton
            name="setPaymentDestination"
            kind="outline"
            isSmall
            label={t(saved ? 'common.edit' : 'common.add')}
            initial={saved ?? { method }}
            summary={`${t(`money.methods.${method}`)}. ${t('finance.destinationsText')}`}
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
