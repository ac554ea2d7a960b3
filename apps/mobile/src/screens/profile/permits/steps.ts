import { isFiledByDesk, isLapsed, type Permit } from '@pesantren/contract';
import type { TrackerStep } from '../../../components/Tracker';
import { t } from '../../../locales/translate';
import { changeText, stepText } from '../../../utils/permitText';
import { durationText } from '../../../utils/timeText';

export const latenessText = ({ status, returnedAt, to }: Permit): string | undefined =>
  status === 'late' && returnedAt
    ? t('profile.permits.lateBy', { duration: durationText(Date.parse(returnedAt) - Date.parse(to)) })
    : undefined;

type Step = TrackerStep & { at: string | null };

const step = (title: string, at: string | null, name?: string | null, detail?: string): Step => ({
  at,
  title,
  caption: stepText(at, name, detail),
  state: at ? 'done' : 'waiting',
});

const failed = (failedStep: Step): Step => ({ ...failedStep, state: 'failed' });

function opening(permit: Permit): Step[] {
  const { requestedAt, requestedByName, decidedAt } = permit;
  if (isFiledByDesk(permit))
    return [step(t(permit.leaveId ? 'permits.leave.title' : 'permits.filed'), requestedAt, requestedByName)];
  return [
    step(t('profile.permits.step.requested'), requestedAt, requestedByName),
    ...(permit.approvedBy ? [step(t('records.permit.approved'), decidedAt, permit.approvedByName)] : []),
  ];
}

const endings = ['rejected', 'cancelled', 'replaced'];

/** A server on release 0.1.0, and a profile cached from one, have no `changes`. */
function changeSteps({ changes = [], status, decidedAt, cancelledAt, decisionNote }: Permit): Step[] {
  const steps = changes.map((change): Step => ({
    at: change.at,
    title: t(`permits.change.${change.kind}`),
    caption: changeText(change),
    state: endings.includes(change.kind) ? 'failed' : 'done',
  }));
  if ((status === 'rejected' || status === 'cancelled') && !steps.some(({ state }) => state === 'failed'))
    steps.push(failed(step(t(`permits.change.${status}`), cancelledAt ?? decidedAt, null, decisionNote)));
  return steps;
}

function closing(permit: Permit, now: string, isOverdue: boolean): Step[] {
  const { status } = permit;
  if (status === 'rejected' || status === 'cancelled') return [];
  if (isLapsed(permit, now)) {
    const why = t(status === 'approved' ? 'permits.unused' : 'permits.undecided');
    return [{ ...failed(step(t('records.permit.lapsed'), permit.to, null, why)), at: null }];
  }
  const decision: Step = {
    at: null,
    title: t('profile.permits.step.decision'),
    caption: t('profile.permits.step.awaitingDecision'),
    state: 'waiting',
  };
  const collector = t('profile.permits.step.collector', { name: permit.collectedBy });
  const back = step(
    t('profile.permits.step.back'),
    permit.returnedAt,
    permit.checkedInByName,
    latenessText(permit),
  );
  return [
    ...(status === 'requested' ? [decision] : []),
    step(t('profile.permits.step.left'), permit.leftAt, permit.checkedOutByName, collector),
    status === 'late' || isOverdue ? failed(back) : back,
  ];
}

/** What has happened, in order of time, and then what is still to come. */
export function permitSteps(permit: Permit, now: string, isOverdue: boolean): TrackerStep[] {
  const steps = [...opening(permit), ...changeSteps(permit), ...closing(permit, now, isOverdue)];
  const taken = steps.filter(({ at }) => at).sort((a, b) => Date.parse(a.at ?? '') - Date.parse(b.at ?? ''));
  return [...taken, ...steps.filter(({ at }) => !at)];
}
