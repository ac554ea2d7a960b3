import type { Permit } from '@pesantren/contract';
import type { TrackerStep } from '../../../components/Tracker';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { durationText, momentText } from '../../../utils/timeText';

export const latenessText = ({ status, returnedAt, to }: Permit): string | undefined =>
  status === 'late' && returnedAt
    ? t('profile.permits.lateBy', { duration: durationText(Date.parse(returnedAt) - Date.parse(to)) })
    : undefined;

const step = (title: string, at: string | null, note?: string): TrackerStep => ({
  title,
  caption: joinWithDots(at ? momentText(at) : t('profile.notRecorded'), note),
  state: at ? 'done' : 'waiting',
});

const failed = (failedStep: TrackerStep): TrackerStep => ({ ...failedStep, state: 'failed' });

export function permitSteps(permit: Permit, isOverdue: boolean): TrackerStep[] {
  const { status, decidedAt } = permit;
  const requested = step(t('profile.permits.step.requested'), permit.requestedAt, permit.requestedByName);
  if (status === 'rejected')
    return [requested, failed(step(t('records.permit.rejected'), decidedAt, permit.decisionNote))];

  const approved = step(t('records.permit.approved'), decidedAt);
  if (status === 'cancelled')
    return [
      requested,
      ...(decidedAt ? [approved] : []),
      failed(step(t('records.permit.cancelled'), permit.cancelledAt)),
    ];

  const back = step(t('profile.permits.step.back'), permit.returnedAt, latenessText(permit));
  return [
    requested,
    decidedAt
      ? approved
      : {
          title: t('profile.permits.step.decision'),
          caption: t('profile.permits.step.awaitingDecision'),
          state: 'waiting',
        },
    step(
      t('profile.permits.step.left'),
      permit.leftAt,
      t('profile.permits.step.collector', { name: permit.collectedBy }),
    ),
    status === 'late' || isOverdue ? failed(back) : back,
  ];
}
