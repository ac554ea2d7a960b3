import { type Application, feeDueOn } from '@pesantren/contract';
import type { TrackerStep } from '../../components/Tracker';
import { t, type TextKey } from '../../locales/translate';
import type { Tone } from '../../theme';
import { momentText } from '../../utils/timeText';

export const owesRegistration = (application: Application): boolean =>
  feeDueOn(application)?.kind === 'registration';

/** An application's status, told apart further by what the family has to do next. */
export function standingOf(application: Application) {
  if (application.studentId) return 'enrolled';
  const { status } = application;
  return status === 'submitted' && owesRegistration(application) ? 'fee_due' : status;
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
  const { status, paidFees, submittedAt, feePaidAt, selectionAt, decidedAt, reRegisteredAt } = application;
  const untilDecision = [
    step('admission.standing.submitted', submittedAt),
    ...(paidFees.includes('registration') ? [step('admission.feePaid', feePaidAt)] : []),
    ...(owesRegistration(application) ? [step('admission.fees.registration', null)] : []),
    ...(selectionAt || !decidedAt ? [step('admission.standing.in_selection', selectionAt)] : []),
  ];
  if (status === 'rejected')
    return [...untilDecision, { ...step('admission.standing.rejected', decidedAt), state: 'failed' }];
  return [
    ...untilDecision,
    step(decidedAt ? 'admission.standing.accepted' : 'admission.result', decidedAt),
    step(
      paidFees.includes('re_registration') ? 'admission.reRegistrationPaid' : 'admission.reRegistration',
      reRegisteredAt,
    ),
  ];
}
