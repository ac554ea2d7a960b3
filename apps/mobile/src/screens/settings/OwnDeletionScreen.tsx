import { deletionDeadline } from '@pesantren/contract';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ClockIcon from 'lucide-react-native/icons/clock';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm } from '../../stores/overlays';
import { dateOfText } from '../../utils/timeText';

export function OwnDeletionScreen() {
  const { deletionRequestedAt } = useMe();
  const cancel = useAction(() => api.cancelDeletion());
  const request = useAction(async () => {
    const question = {
      title: t('settings.deletionQuestion'),
      text: t('settings.deletionText'),
      confirmLabel: t('settings.requestDeletion'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) await api.requestDeletion();
  });

  const footer = deletionRequestedAt ? (
    <Button kind="outline" label={t('settings.cancelDeletion')} isBusy={cancel.isBusy} onPress={cancel.run} />
  ) : (
    <Button
      kind="danger"
      label={t('settings.requestDeletion')}
      isBusy={request.isBusy}
      onPress={request.run}
    />
  );
  return (
    <Screen title={t('settings.deletion')} footer={footer}>
      {deletionRequestedAt ? (
        <Callout
          tone="waiting"
          icon={ClockIcon}
          title={t('settings.deletionRequested')}
          text={t('settings.deletionDue', {
            date: dateOfText(deletionDeadline(deletionRequestedAt)),
          })}
        />
      ) : (
        <Text>{t('settings.deletionText')}</Text>
      )}
      <Rows>
        <Row icon={Trash2Icon} tone="bad" title={t('settings.erased')} caption={t('settings.erasedText')} />
        <Row icon={ArchiveIcon} title={t('settings.kept')} caption={t('settings.keptText')} />
      </Rows>
    </Screen>
  );
}
