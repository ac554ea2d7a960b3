import HourglassIcon from 'lucide-react-native/icons/hourglass';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { Placeholder } from '../../components/Placeholder';
import { Fact } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { momentText } from '../../utils/timeText';
import { IdentityForm } from './IdentityForm';

const looks = {
  pending: { icon: HourglassIcon, tone: 'waiting' },
  verified: { icon: ShieldCheckIcon, tone: 'good' },
} as const;

export function IdentityScreen() {
  const resource = useResource('getIdentity', {});
  // On a slow link the answer may still be the one from before the form was sent.
  const [sentAtMs, setSentAtMs] = useState(0);
  const status = sentAtMs > (resource.updatedAt ?? 0) ? 'pending' : resource.data?.status;
  if (status === 'none' || status === 'rejected')
    return <IdentityForm rejection={resource.data?.reason ?? ''} onSent={() => setSentAtMs(Date.now())} />;
  return (
    <LoadedScreen title={t('identity.title')} resource={resource}>
      {({ maskedNumber, submittedAt }) => (
        <>
          {status && (
            <Placeholder
              {...looks[status]}
              title={t(`identity.${status}`)}
              text={t(`identity.${status}Hint`)}
            />
          )}
          {maskedNumber && submittedAt ? (
            <Card>
              <Fact label={t('identity.idNumber')} value={maskedNumber} />
              <Fact label={t('identity.submittedAt')} value={momentText(submittedAt)} />
            </Card>
          ) : null}
        </>
      )}
    </LoadedScreen>
  );
}
