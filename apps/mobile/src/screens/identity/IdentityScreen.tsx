import HourglassIcon from 'lucide-react-native/icons/hourglass';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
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
  const { status, reason = '' } = resource.data ?? {};
  if (status === 'none' || status === 'rejected')
    return <IdentityForm rejection={reason} onSent={resource.reload} />;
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
