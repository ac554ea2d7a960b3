import type { OutputOf } from '@pesantren/contract';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Fact } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { phoneText } from '../../utils/recordText';
import { dateOfText } from '../../utils/timeText';

export function ReviewAccountScreen() {
  const resource = useResource('getReviewAccount', {});
  const isOn = Boolean(resource.data?.account);
  const [issued, setIssued] = useState<OutputOf<'issueReviewAccount'>>();
  const close = () => setIssued(undefined);
  const label = t(isOn ? 'people.review.renew' : 'people.review.create');
  const issue = useAction(async () => {
    const question = { title: `${label}?`, text: t('people.review.renewEffect'), confirmLabel: label };
    if (!isOn || (await askToConfirm(question))) setIssued(await api.issueReviewAccount());
  });

  return (
    <>
      <LoadedScreen
        title={t('people.review.title')}
        resource={resource}
        footer={resource.data && <Button label={label} isBusy={issue.isBusy} onPress={issue.run} />}
      >
        {({ account }) => (
          <>
            <Callout
              icon={StoreIcon}
              tone={account ? 'waiting' : 'neutral'}
              title={t(account ? 'people.review.on' : 'people.review.off')}
              text={
                account
                  ? t('people.review.since', {
                      phone: phoneText(account.phone),
                      date: dateOfText(account.createdAt),
                    })
                  : undefined
              }
            />
            <Text>{t('people.review.text')}</Text>
            {account && (
              <DestructiveButton
                label={t('people.review.remove')}
                effect={t('people.review.removeEffect')}
                act={() => api.removeReviewAccount()}
              />
            )}
          </>
        )}
      </LoadedScreen>
      {issued && (
        <Sheet title={t('people.review.details')} onClose={close}>
          <Card>
            <Fact label={t('auth.phone')} value={phoneText(issued.phone)} />
            <Fact label={t('auth.code')} value={issued.code} />
            <Fact label="PIN" value={issued.pin} />
          </Card>
          <Callout tone="waiting" text={t('people.review.once')} />
          <Button label={t('users.resetCodeNoted')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
