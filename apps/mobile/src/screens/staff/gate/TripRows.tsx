import { Pill } from '../../../components/Badges';
import { Checkbox } from '../../../components/inputs/Toggles';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { inlineMomentText } from '../../../utils/timeText';
import type { Section } from './sections';
import { lastPassing, statusOf, type Trip } from './trips';

const tones = { out: 'info', returned: 'good', late: 'bad', overdue: 'bad' } as const;

function TripPill({ trip, now }: { trip: Trip; now: string }) {
  const status = statusOf(trip, now);
  return !trip.period && !trip.in ? (
    <Pill tone="waiting" label={t('gate.noPermit')} />
  ) : (
    <Pill tone={tones[status]} label={t(`records.permit.${status}`)} />
  );
}

function passedText(trip: Trip): string | undefined {
  const direction = lastPassing(trip);
  const passed = trip[direction];
  return passed && t(`gate.passedAt.${direction}`, { time: inlineMomentText(passed.at) });
}

function dueText(trip: Trip): string | undefined {
  const { period, out } = trip;
  if (!period) return passedText(trip);
  return out
    ? t('gate.dueBack', { time: inlineMomentText(period.to) })
    : joinWithDots(
        t('gate.dueOut', { time: inlineMomentText(period.from) }),
        `${t('profile.permits.collectedBy')} ${period.collectedBy}`,
      );
}

const captionOf = (trip: Trip, line?: string) => `${joinWithDots(trip.studentNo, trip.class)}\n${line}`;

interface Ticking {
  ticked: ReadonlySet<string>;
  tick: (trips: Trip[], isTicked: boolean) => void;
}

export const sectionName = ({ name }: Section) => name || t('gate.noGroup');

export function SectionRow({ section, ticked, tick }: Ticking & { section: Section }) {
  const { trips } = section;
  return (
    <Checkbox
      label={t('gate.allOf', { name: sectionName(section) })}
      value={trips.every(({ key }) => ticked.has(key))}
      onChange={(isTicked) => tick(trips, isTicked)}
      trailing={<Text variant="strong">{t('staff.studentCount', { count: trips.length })}</Text>}
    />
  );
}

export function DueRow({ trip, now, ticked, tick }: Ticking & { trip: Trip; now: string }) {
  const needsNotice = trip.out && (!trip.period || statusOf(trip, now) === 'overdue');
  return (
    <Checkbox
      label={trip.name}
      caption={captionOf(trip, dueText(trip))}
      value={ticked.has(trip.key)}
      onChange={(isTicked) => tick([trip], isTicked)}
      trailing={needsNotice && <TripPill trip={trip} now={now} />}
    />
  );
}

export function PassedRow({ trip, now, onPress }: { trip: Trip; now: string; onPress: () => void }) {
  return (
    <Row
      title={trip.name}
      caption={captionOf(trip, passedText(trip))}
      trailing={<TripPill trip={trip} now={now} />}
      onPress={onPress}
    />
  );
}
