import { type DevotionKind, devotionKinds, type WritingKind, writingKinds } from '@pesantren/contract';
import { hijriDateOf } from '@pesantren/islamic';
import { useNavigation } from '@react-navigation/native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import ClockIcon from 'lucide-react-native/icons/clock';
import CompassIcon from 'lucide-react-native/icons/compass';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { weekdayDateText } from '../../utils/timeText';
import { hijriDateText, useHijriMonths } from './calendar/useHijriMonths';
import { devotionIcons } from './devotions/DevotionsScreen';
import { NextPrayerCard } from './prayer/NextPrayerCard';
import { SchoolTownRow } from './prayer/SchoolTownScreen';
import { useLocalToday } from './prayer/usePrayerClock';
import { ResumeReading } from './quran/ResumeReading';
import { writingIcons } from './writings/WritingsScreen';

export function IslamicScreen() {
  const { navigate } = useNavigation();
  const today = useLocalToday();
  const hijriToday = hijriDateOf(useHijriMonths().months, today);
  return (
    <Screen
      title={t('islamic.tab')}
      subtitle={joinWithDots(weekdayDateText(today), hijriToday && hijriDateText(hijriToday))}
    >
      <NextPrayerCard />
      <Section title={t('islamic.groups.reading')}>
        <ResumeReading />
        <Rows>
          <Row icon={BookOpenIcon} title={t('islamic.quran.title')} onPress={() => navigate('QuranIndex')} />
          {devotionKinds.map((kind) => (
            <DevotionsRow key={kind} kind={kind} />
          ))}
        </Rows>
      </Section>
      <Section title={t('islamic.groups.worship')}>
        <Rows>
          <Row
            icon={ClockIcon}
            title={t('islamic.prayer.title')}
            onPress={() => navigate('PrayerSchedule')}
          />
          <Row icon={CompassIcon} title={t('islamic.qibla.title')} onPress={() => navigate('Qibla')} />
          <Row
            icon={CalendarDaysIcon}
            title={t('islamic.hijri.title')}
            onPress={() => navigate('HijriCalendar')}
          />
        </Rows>
      </Section>
      <Section title={t('islamic.groups.school')}>
        <Rows>
          {writingKinds.map((kind) => (
            <WritingsRow key={kind} kind={kind} />
          ))}
          <Row
            icon={MessagesSquareIcon}
            title={t('islamic.questions.title')}
            onPress={() => navigate('Questions')}
          />
        </Rows>
      </Section>
      <Button
        kind="plain"
        isSmall
        label={t('islamic.sources.title')}
        onPress={() => navigate('IslamicSources')}
      />
    </Screen>
  );
}

/** The admin's way to the same lists, where they also find the buttons that add and edit. */
export function IslamicContentScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen title={t('islamic.content')}>
      <Rows>
        {writingKinds.map((kind) => (
          <WritingsRow key={kind} kind={kind} />
        ))}
        {devotionKinds.map((kind) => (
          <DevotionsRow key={kind} kind={kind} />
        ))}
        <Row
          icon={CalendarDaysIcon}
          title={t('islamic.hijri.setStart')}
          onPress={() => navigate('HijriCalendar')}
        />
        <SchoolTownRow />
      </Rows>
    </Screen>
  );
}

function DevotionsRow({ kind }: { kind: DevotionKind }) {
  const { navigate } = useNavigation();
  return (
    <Row
      icon={devotionIcons[kind]}
      title={t(`islamic.devotions.${kind}`)}
      onPress={() => navigate('Devotions', { kind })}
    />
  );
}

function WritingsRow({ kind }: { kind: WritingKind }) {
  const { navigate } = useNavigation();
  return (
    <Row
      icon={writingIcons[kind]}
      title={t(`islamic.${kind}.title`)}
      onPress={() => navigate('Writings', { kind })}
    />
  );
}
