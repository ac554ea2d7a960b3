import { type Illness, illnessOn, schoolDate } from '@pesantren/contract';
import { useMe } from './useMe';
import { useNow } from './useNow';

/** Gives an illness's state today, which changes at midnight without the network. */
export function useIllnessNow() {
  const { timeZone } = useMe().school;
  const today = schoolDate(useNow(), timeZone);
  return (illness: Illness) => {
    const stage = illnessOn(today, illness, timeZone);
    return { ...stage, isDue: stage.isOpen && stage.lastDay <= today };
  };
}
