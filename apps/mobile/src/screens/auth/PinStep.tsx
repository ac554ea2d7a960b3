import { CallOffice } from '../../components/CallButtons';
import { NightScreen } from '../../components/NightHeader';
import { PinPad } from '../../components/PinPad';
import { t } from '../../locales/translate';
import { completeSignIn } from '../../services/account';
import { api } from '../../services/api';
import type { StepProps } from './steps';

export function PinStep({ route }: StepProps<'Pin'>) {
  return (
    <NightScreen title={t('auth.pinTitle')} text={t('auth.pinText')}>
      <PinPad onEntered={(pin) => completeSignIn(route.params, () => api.checkPin({ pin }))} />
      <CallOffice under={t('auth.pinText')} />
    </NightScreen>
  );
}
