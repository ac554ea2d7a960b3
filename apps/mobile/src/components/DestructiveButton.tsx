import { askToConfirm } from '../stores/overlays';
import type { ButtonProps } from './Button';
import { StepButton } from './StepButton';

interface Props extends Omit<ButtonProps, 'onPress' | 'kind'> {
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
  question = `${label}?`,
  effect,
  confirmLabel = label,
  act,
  doneText,
  ...button
}: Props) {
  async function take() {
    if (!(await askToConfirm({ title: question, text: effect, confirmLabel, isDestructive: true })))
      return undefined;
    await act();
    return doneText;
  }
  return <StepButton kind="danger" label={label} take={take} {...button} />;
}
