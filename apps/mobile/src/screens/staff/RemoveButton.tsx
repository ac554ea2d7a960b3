import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { t } from '../../locales/translate';
import { askToConfirm, showToast } from '../../stores/overlays';

export function RemoveButton({
  label = t('common.remove'),
  remove,
}: {
  label?: string;
  remove: () => Promise<unknown>;
}) {
  const { run, isBusy } = useAction(async () => {
    const question = {
      title: t('staff.removeQuestion'),
      text: t('staff.removeEffect'),
      confirmLabel: t('staff.confirmRemoval'),
      isDestructive: true,
    };
    if (!(await askToConfirm(question))) return;
    await remove();
    showToast(t('staff.removed'));
  });
  return <Button kind="danger" isSmall label={label} isBusy={isBusy} onPress={run} />;
}
