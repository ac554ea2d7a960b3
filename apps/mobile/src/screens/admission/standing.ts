import { type Application, feeDueOn } from '@pesantren/contract';
import type { TrackerStep } from '../../components/Tracker';
import { t, type TextKey } from '../../locales/translate';
import type { Tone } from '../../theme';
import { momentText } from '../../utils/timeText';

/** An application's status, told apart further by what the family has to do next. */
export function standingOf(application: Application) {
  if (application.studentId) return 'enrolled';
  return feeDueOn(application)?.kind === 'registration' ? 'fee_due' : application.status;
}

export const standingTones: Record<ReturnType<typeof standingOf>, Tone> = {
  draft: 'neutral',
  fee_due: 'waiting',
  submitted: 'info',
  in_selection: 'info',
  accepted: 'good',
  rejected: 'bad',
  re_registered: 'good',
  enrolled: 'good',
};

const step = (title: TextKey, at: string | null): TrackerStep => ({
  title: t(title),
  caption: at ? momentText(at) : undefined,
  state: at ? 'done' : 'waiting',
});

export function applicationSteps(application: Application): TrackerStep[] {
  const { status, period, submittedAt, feePaidAt, selectionAt, decidedAt, reRegisteredAt } = application;
  const untilDecision = [
    step('admission.standing.submitted', submittedAt),
    ...(period.fee ? [step('admission.feePaid', feePaidAt)] : []),
    step('admission.standing.in_selection', selectionAt),
  ];
  if (status === 'rejected')
    return [
      ...untilDecision.filter(({ state }) => state === 'done'),
      { ...step('admission.standing.rejected', decidedAt), state: 'failed' },
    ];
  return [
    ...untilDecision,
    step(decidedAt ? 'admission.standing.accepted' : 'admission.result', decidedAt),
    step(
      reRegisteredAt && period.reRegisterFee ? 'admission.reRegistrationPaid' : 'admission.reRegistration',
      reRegisteredAt,
    ),
  ];
}
