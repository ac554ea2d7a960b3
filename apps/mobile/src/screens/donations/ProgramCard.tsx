import { type DonationProgram, formatRupiah, isTakingDonations } from '@pesantren/contract';
import HandHeartIcon from 'lucide-react-native/icons/hand-heart';
import { IconTile, Pill } from '../../components/Badges';
import { Card } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { dateText } from '../../utils/timeText';

export function ProgramCard({ program, onPress }: { program: DonationProgram; onPress?: () => void }) {
  const { title, collected, target, endsAt, active } = program;
  const percent = Math.floor((collected * 100) / target);
  return (
    <Card onPress={onPress}>
      <Inline>
        <IconTile icon={HandHeartIcon} />
        <Stack fills gap="none">
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption">{t('donations.until', { date: dateText(endsAt) })}</Text>
        </Stack>
        {!isTakingDonations(program, schoolToday()) && (
          <Pill tone="neutral" label={t(active ? 'donations.ended' : 'donations.paused')} />
        )}
      </Inline>
      <Meter share={collected / target} />
      <Inline wraps gap="xs">
        <Text variant="strong" color="accentInk">
          {formatRupiah(collected)}
        </Text>
        <Text variant="caption">{t('donations.ofTarget', { target: formatRupiah(target), percent })}</Text>
      </Inline>
    </Card>
  );
}
