import type { ManagedUser, OutputOf } from '@pesantren/contract';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { serverNow } from '../../services/clock';
import { askToConfirm } from '../../stores/overlays';
import { nameOfUser } from '../../utils/peopleText';
import { inlineMomentText } from '../../utils/timeText';

const waitingText = ({ resetCodeExpiresAt: expiry }: ManagedUser) =>
  expiry && expiry > serverNow()
    ? t('users.resetCodeValid', { when: inlineMomentText(expiry) })
    : t('users.resetCodeMissing');

export function PinResetRow({ user }: { user: ManagedUser }) {
  const name = nameOfUser(user);
  const [issued, setIssued] = useState<OutputOf<'resetUserPin'>>();
  const close = () => setIssued(undefined);
  const reset = useAction(async () => {
    const question = {
      title: t('users.resetQuestion', { name }),
      text: t('users.resetEffect'),
      confirmLabel: t('users.reset'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) setIssued(await api.resetUserPin({ id: user.id }));
  });

  if (!user.hasPin && !user.needsResetCode)
    return <Row icon={KeyRoundIcon} tone="waiting" title={t('users.noPin')} caption={t('users.noPinText')} />;
  const look = user.hasPin
    ? { title: t('users.reset') }
    : { title: t('users.newResetCode'), caption: waitingText(user), tone: 'waiting' as const };
  return (
    <>
      <Row icon={KeyRoundIcon} {...look} onPress={reset.run} />
      {issued && (
        <Sheet title={t('auth.resetCode')} onClose={close}>
          <Text variant="display" isCentred selectable>
            {issued.resetCode}
          </Text>
          <Text variant="caption" isCentred>
            {t('users.resetCodeOnce', { when: inlineMomentText(issued.expiresAt) })}
          </Text>
          <Callout tone="waiting" text={t('users.resetCodeText', { name })} />
          <Button label={t('users.resetCodeNoted')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
