import type { Leave, LeaveOverlap, LeavePreview } from '@pesantren/contract';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Rows, Section } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { PermitPill } from '../../../components/RecordPills';
import { Fact, Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../locales/translate';
import { showToast } from '../../../stores/overlays';
import { periodText } from '../../../utils/permitText';
import { joinWithDots } from '../../../utils/recordText';

type Effect = Pick<LeavePreview, 'granted' | 'changed'>;

const effectText = (effect: Effect) =>
  joinWithDots(
    ...(['granted', 'changed'] as const).map((key) =>
      effect[key] ? t(`permits.leave.${key}`, { count: effect[key] }) : undefined,
    ),
  );

function Overlaps({ preview, outcome }: { preview: LeavePreview; outcome: LeaveOverlap['outcome'] }) {
  const count = preview[outcome];
  if (!count) return null;
  const named = preview.overlaps.filter((overlap) => overlap.outcome === outcome);
  const unnamed = count - new Set(named.map(({ studentId }) => studentId)).size;
  return (
    <Section title={t(`permits.leave.${outcome}`, { count })}>
      <Text variant="caption">{t(`permits.leave.${outcome}Text`)}</Text>
      <Rows>
        {named.map((permit) => (
          <Row
            key={permit.id}
            title={joinWithDots(permit.studentName, permit.studentClass)}
            caption={periodText(permit)}
            trailing={<PermitPill permit={permit} />}
          />
        ))}
        {unnamed > 0 && <Row title={t('permits.leave.more', { count: unnamed })} />}
      </Rows>
    </Section>
  );
}

interface Props {
  terms: Pick<Leave, 'reason' | 'from' | 'to'>;
  preview: LeavePreview;
  label: string;
  apply: () => Promise<Effect>;
  onClose: () => void;
  onDone?: () => void;
}

/** What granting or correcting a group leave will do, over the button that does it. */
export function LeaveReview({ terms, preview, label, apply, onClose, onDone }: Props) {
  const { run, isBusy } = useAction(async () => {
    const effect = await apply();
    onClose();
    showToast(effectText(effect) || t('permits.leave.nothingToDo'));
    onDone?.();
  });
  const effect = effectText(preview);
  return (
    <Sheet title={t('permits.leave.title')} onClose={onClose}>
      <Stack gap="l">
        <Fact label={terms.reason} value={periodText(terms)} />
        {effect ? (
          <Callout title={effect} text={t('permits.leave.told')} />
        ) : (
          <Callout tone="neutral" title={t('permits.leave.nothingToDo')} />
        )}
        <Overlaps preview={preview} outcome="kept" />
        <Overlaps preview={preview} outcome="replaced" />
        {effect ? <Button label={label} isBusy={isBusy} onPress={run} /> : null}
        {/* Last, where a second tap on the form's button lands. */}
        <Button kind="plain" label={t('permits.leave.notYet')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
