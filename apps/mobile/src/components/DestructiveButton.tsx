import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useAction } from '../hooks/useAction';
import { askToConfirm, showToast } from '../stores/overlays';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

interface Props extends Omit<ButtonProps, 'onPress' | 'kind' | 'isBusy'> {
  /** `icon` is a bin, for a top bar or a card's corner. */
  kind?: 'danger' | 'plain' | 'icon';
  /** By default, the label as a question. */
  question?: string;
  effect?: string;
  confirmLabel?: string;
  act: () => Promise<unknown>;
  doneText?: string;
}

/** A step that can't be undone, and so asks first. */
export function DestructiveButton({
  label,
  kind = 'danger',
  question = `${label}?`,
  effect,
  confirmLabel = label,
  act,
  doneText,
  ...button
}: Props) {
  const { run, isBusy } = useAction(async () => {
    if (!(await askToConfirm({ title: question, text: effect, confirmLabel, isDestructive: true }))) return;
    await act();
    if (doneText) showToast(doneText);
  });
  return kind === 'icon' ? (
    <IconButton icon={Trash2Icon} label={label} disabled={button.disabled || isBusy} onPress={run} />
  ) : (
    <Button kind={kind} isSmall label={label} isBusy={isBusy} onPress={run} {...button} />
  );
}
