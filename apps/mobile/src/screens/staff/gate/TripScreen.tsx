import { gateDirections, gateTimes, mayLeaveAt } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { InstantField } from '../../../components/form/DateFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { CallError } from '../../../services/callError';
import { serverNow } from '../../../services/clock';
import { joinWithDots } from '../../../utils/recordText';
import { lastPassing, type Trip } from './trips';
import { passingOf, queuePassings, undoPassings } from './useGate';

/** Corrects the times at which a student passed, or undoes the last passing. */
export function TripScreen(trip: Trip) {
  const navigation = useNavigation();
  const { timeZone } = useMe().school;
  const form = useEntryForm({
    schema: gateTimes,
    initial: { out: trip.out?.at, in: trip.in?.at },
    fieldOfError: { permit_not_current: 'out' },
    async send(times) {
      const revisedAt = serverNow();
      const corrections = gateDirections.flatMap((direction) => {
        const [passed, at] = [trip[direction], times[direction]];
        return passed && at && at !== passed.at
          ? { ...passingOf(trip, direction, { ...passed, at }), revisedAt }
          : [];
      });
      // The queue would tell of these only once the guard has moved on.
      for (const { direction, at } of corrections) {
        if (at > revisedAt)
          throw new CallError('invalid_input', 422, { fields: { [direction]: { code: 'in_future' } } });
        if (direction === 'out' && trip.period && !mayLeaveAt(trip.period, at, timeZone))
          throw new CallError('permit_not_current', 409);
      }
      if (corrections.length) await queuePassings(corrections);
    },
  });
  const last = lastPassing(trip);
  return (
    <FormScreen
      form={form}
      title={trip.name}
      subtitle={joinWithDots(trip.studentNo, trip.class)}
      onDone={navigation.goBack}
    >
      <InstantField form={form} name="out" label={t('staff.permit.leftAt')} />
      {trip.in && <InstantField form={form} name="in" label={t('staff.permit.returnedAt')} />}
      <DestructiveButton
        label={t(`gate.undo.${last}`)}
        effect={t('gate.undoEffect')}
        confirmLabel={t('gate.confirmUndo')}
        act={() => undoPassings([passingOf(trip, last, trip[last])]).then(navigation.goBack)}
      />
    </FormScreen>
  );
}
