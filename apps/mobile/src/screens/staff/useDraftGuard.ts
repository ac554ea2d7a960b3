import { useDiscardQuestion, useLeaveGuard } from '../../hooks/useLeaveGuard';

/** Asks before unsaved entries are lost: on leaving the screen, and in each picker whose change the result wraps. */
export function useDraftGuard(hasUnsaved: boolean, discard: () => void) {
  useLeaveGuard(hasUnsaved);
  const askToDiscard = useDiscardQuestion();
  return <Value>(change: (value: Value) => void) =>
    async (value: Value) => {
      if (hasUnsaved && !(await askToDiscard())) return;
      discard();
      change(value);
    };
}
