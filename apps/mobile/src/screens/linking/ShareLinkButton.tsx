import { familyLink } from '@pesantren/contract';
import ShareIcon from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { serverUrl } from '../../config/server';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { shareText } from '../../services/shareText';
import { showToast } from '../../stores/overlays';
import { dateOfText } from '../../utils/timeText';

export function ShareLinkButton({ studentIds, kind }: Pick<ButtonProps, 'kind'> & { studentIds: string[] }) {
  const { school } = useMe();
  const [unshared, setUnshared] = useState<string>();
  const { run, isBusy } = useAction(async () => {
    const { students, webAddress } = await api.shareLink({ studentIds });
    const message = t('invitations.share.message', {
      school: school.name,
      names: students.map(({ name }) => name).join(', '),
      link: familyLink(webAddress ?? `${serverUrl}/app/`, students),
      until: dateOfText(Math.min(...students.map(({ expiresAt }) => Date.parse(expiresAt)))),
    });
    const outcome = await shareText(message);
    if (outcome === 'copied') showToast(t('invitations.share.copied'));
    if (outcome === 'unavailable') setUnshared(message);
  });
  return (
    <>
      <Button
        kind={kind}
        icon={ShareIcon}
        label={t('invitations.share.button')}
        isBusy={isBusy}
        onPress={run}
      />
      {unshared !== undefined && (
        <Sheet title={t('invitations.share.copyByHand')} onClose={() => setUnshared(undefined)}>
          <Text selectable>{unshared}</Text>
        </Sheet>
      )}
    </>
  );
}
