import { Button, type ButtonProps } from './Button';
import { useAction } from '../hooks/useAction';
import { showToast } from '../stores/overlays';

interface Props extends Omit<ButtonProps, 'onPress'> {
  /** Takes the step, and resolves to the words that confirm it. */
  take: () => Promise<string | undefined>;
}

/** One step of a workflow, such as approving a permit or taking back a book. */
export function StepButton({ take, ...button }: Props) {
  const { run, isBusy } = useAction(async () => {
    const outcome = await take();
    if (outcome) showToast(outcome);
  });
  return <Button isSmall isBusy={isBusy} onPress={run} {...button} />;
}
