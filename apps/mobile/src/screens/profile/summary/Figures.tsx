import {
  type AttendanceMonth,
  attendanceRate,
  attendanceTotals,
  type Memorisation,
  type Profile,
  type ProfileSection,
} from '@pesantren/contract';
import { amountOf, extentOf } from '@pesantren/islamic';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../locales/translate';
import { describeHealth } from '../../../utils/illnessText';
import { amountText, scoreText, termText } from '../../../utils/recordText';
import { monthName } from '../../../utils/timeText';
import { termChangeText, termStandings } from '../academic/standings';
import type { TabProps } from '../tabs';

interface Figure {
  section: ProfileSection;
  label: string;
  /** Missing when nothing was recorded. */
  value?: string;
  note?: string;
}

function attendanceFigure({ month, items }: AttendanceMonth): Figure {
  const rate = attendanceRate(attendanceTotals(items));
  return {
    section: 'attendance',
    label: t('profile.figures.attendance', { month: monthName(month) }),
    value: rate && `${rate.percent}%`,
    note: rate && t('profile.figures.sessions', { present: rate.present, count: rate.recorded }),
  };
}

function academicFigure(profile: Profile): Figure {
  const standing = termStandings(profile)[0];
  return {
    section: 'academic',
    label: t(standing?.isSoFar ? 'assessments.family.averageSoFar' : 'profile.figures.average'),
    value: standing && scoreText(standing.average),
    note: standing && ((!standing.isSoFar && termChangeText(standing)) || termText(standing.term)),
  };
}

function recitationFigure({ spans, verses, weeks }: Memorisation): Figure {
  const figure = { section: 'recitation', label: t('profile.figures.memorised') } as const;
  if (!verses) return figure;
  return {
    ...figure,
    value: amountText(amountOf(extentOf(spans))),
    note: t('profile.figures.versesThisWeek', { count: weeks[weeks.length - 1]?.verses ?? 0 }),
  };
}

function healthFigure(count: number, openIllness: string | undefined): Figure {
  const figure = { section: 'health', label: t('records.section.health') } as const;
  const [value, note] = [t('profile.figures.visits', { count }), t('profile.figures.last30Days')];
  return openIllness
    ? { ...figure, value: openIllness, note: `${value} ${note}` }
    : { ...figure, value, note };
}

export function Figures({ profile, openTab }: Pick<TabProps, 'profile' | 'openTab'>) {
  const { attendance, academic, memorisation, health, visitsInLast30Days = 0 } = profile;
  const { badge } = describeHealth(profile, useNow(), useMe().school);
  // One who has yet to arrive may bring grades or memorisation along, and lacks nothing.
  const figures = [
    attendance && attendanceFigure(attendance),
    academic && academicFigure(profile),
    memorisation && recitationFigure(memorisation),
    health && healthFigure(visitsInLast30Days, badge),
  ].filter(
    (figure) => profile.student.status !== 'incoming' || (figure?.value && figure.section !== 'health'),
  );
  if (!figures.length) return null;
  return (
    <Grid>
      {figures.map(
        (figure) =>
          figure && (
            <Card key={figure.section} onPress={() => openTab(figure.section)} style={styles.figure}>
              <Text variant="caption">{figure.label}</Text>
              <Text variant="title">{figure.value ?? '–'}</Text>
              <Text variant="caption">{figure.note ?? t('profile.notRecorded')}</Text>
            </Card>
          ),
      )}
    </Grid>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, gap: 0, padding: 14 },
});
