import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { IconButton } from '../../components/IconButton';
import { useAction } from '../../hooks/useAction';
import { t } from '../../locales/translate';
import { askToConfirm } from '../../stores/overlays';

/** Asks first, since a removal can't be undone. */
export function RemoveButton({ name, remove }: { name: string; remove: () => Promise<unknown> }) {
  const { run, isBusy } = useAction(remove);
  const question = {
    title: t('islamic.removeQuestion'),
    text: name,
    confirmLabel: t('common.remove'),
    isDestructive: true,
  };
  return (
    <IconButton
      icon={Trash2Icon}
      label={t('common.remove')}
      disabled={isBusy}
      onPress={async () => (await askToConfirm(question)) && run()}
    />
  );
}
