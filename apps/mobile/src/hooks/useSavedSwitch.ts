import { useState } from 'react';
import { useAction } from './useAction';

/** Props for a `SwitchRow` whose value the server keeps. It springs back if the save fails. */
export function useSavedSwitch(stored: boolean, save: (value: boolean) => Promise<unknown>) {
  // Shown until the server agrees, or on a slow connection the switch stands still for two round trips.
  const [wanted, setWanted] = useState<boolean>();
  if (wanted === stored) setWanted(undefined);
  const saving = useAction(save);

  async function onChange(value: boolean) {
    setWanted(value);
    if (!(await saving.run(value))) setWanted(undefined);
  }

  return { value: wanted ?? stored, disabled: saving.isBusy, onChange };
}
