import { type AdmissionPeriod, admissionPhase } from '@pesantren/contract';
import type { PropsWithChildren } from 'react';
import { Pill } from '../../components/Badges';
import { Card } from '../../components/Card';
import { Grid, Inline } from '../../components/Layout';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { feeText, windowText, yearText } from './admissionText';

const phaseTones = { upcoming: 'waiting', open: 'good', closed: 'neutral' } as const;

interface Props extends PropsWithChildren {
  period: Omit<AdmissionPeriod, 'information'>;
  onPress?: () => void;
}

export function PeriodCard({ period, onPress, children }: Props) {
  const phase = admissionPhase(period, schoolToday());
  return (
    <Card onPress={onPress}>
      <Inline wraps gap="s">
        <Text variant="subtitle">{yearText(period)}</Text>
        <Pill label={t(`admission.phase.${phase}`)} tone={phaseTones[phase]} />
      </Inline>
      <Fact label={t('admission.window')} value={windowText(period)} />
      <Grid>
        <Fact label={t('admission.fees.registration')} value={feeText(period.fee)} />
        <Fact label={t('admission.fees.re_registration')} value={feeText(period.reRegisterFee)} />
      </Grid>
      {children}
    </Card>
  );
}
