import type { OtherSignIn } from '@pesantren/contract';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListScreen } from '../../components/ListScreen';
import { PinPad } from '../../components/PinPad';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { showToast } from '../../stores/overlays';
import { joinWithDots } from '../../utils/recordText';
import { inlineMomentText } from '../../utils/timeText';

const deviceOf = ({ device }: OtherSignIn) => device ?? t('settings.signIns.unnamed');

/** It takes the PIN, or the finder of a phone could sign its owner out. */
function EndSheet({ ending, onClose }: { ending: OtherSignIn | 'all'; onClose: () => void }) {
  async function end(pin: string) {
    await api.endOtherSignIns({ pin, id: ending === 'all' ? undefined : ending.id });
    onClose();
    showToast(t('settings.signIns.ended'));
  }
  const title =
    ending === 'all'
      ? t('settings.signIns.endAll')
      : t('settings.signIns.endNamed', { device: deviceOf(ending) });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{t('settings.signIns.enterPin')}</Text>
      <PinPad onEntered={end} />
    </Sheet>
  );
}

export function OtherSignInsScreen() {
  const signIns = usePages('listOtherSignIns', {});
  const [ending, setEnding] = useState<OtherSignIn | 'all'>();
  const count = signIns.data?.length ?? 0;
  return (
    <>
      <ListScreen
        title={t('settings.signIns.title')}
        pages={signIns}
        header={count > 0 && <Text>{t('settings.signIns.text')}</Text>}
        renderItem={(signIn) => (
          <Row
            icon={SmartphoneIcon}
            tone={signIn.isUnlocked ? undefined : 'waiting'}
            title={deviceOf(signIn)}
            caption={joinWithDots(
              signIn.startedAt && t('settings.signIns.since', { when: inlineMomentText(signIn.startedAt) }),
              !signIn.isUnlocked && t('settings.signIns.locked'),
            )}
            trailing={
              <Button
                kind="danger"
                isSmall
                label={t('settings.signIns.end')}
                onPress={() => setEnding(signIn)}
              />
            }
          />
        )}
        empty={{
          icon: ShieldCheckIcon,
          title: t('settings.signIns.empty'),
          text: t('settings.signIns.emptyText'),
        }}
        footer={
          count > 1 && (
            <Button kind="danger" label={t('settings.signIns.endAll')} onPress={() => setEnding('all')} />
          )
        }
      />
      {ending && <EndSheet ending={ending} onClose={() => setEnding(undefined)} />}
    </>
  );
}
