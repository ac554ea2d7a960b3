import { DestructiveButton } from '../../components/DestructiveButton';
import { t } from '../../locales/translate';

export function RemoveButton({ label, remove }: { label?: string; remove: () => Promise<unknown> }) {
  return (
    <DestructiveButton
      label={label ?? t('common.remove')}
      question={label ? undefined : t('staff.removeQuestion')}
      effect={t('staff.removeEffect')}
      confirmLabel={t('staff.confirmRemoval')}
      act={remove}
      doneText={t('staff.removed')}
    />
  );
}
