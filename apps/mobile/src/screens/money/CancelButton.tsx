import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { t } from '../../locales/translate';
import { useIsOnline } from '../../stores/connection';
import { askToConfirm } from '../../stores/overlays';

interface Props {
  label: string;
  warning?: string;
  cancel: () => Promise<unknown>;
}

/** Calls off a payment or a withdrawal request, after asking. */
export function CancelButton({ label, warning, cancel }: Props) {
  const isOnline = useIsOnline();
  const { run, isBusy } = useAction(async () => {
    const question = { title: `${label}?`, text: warning, confirmLabel: t('money.yesCancel') };
    if (await askToConfirm({ ...question, isDestructive: true })) await cancel();
  });
  return <Button kind="plain" isSmall label={label} disabled={!isOnline} isBusy={isBusy} onPress={run} />;
}
