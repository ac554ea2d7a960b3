import { activeTerm, termDates, zoneLabel } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import CalendarRangeIcon from 'lucide-react-native/icons/calendar-range';
import ClockIcon from 'lucide-react-native/icons/clock';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import SchoolIcon from 'lucide-react-native/icons/school';
import ScaleIcon from 'lucide-react-native/icons/scale';
import TargetIcon from 'lucide-react-native/icons/target';
import { Rows } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { useOpener } from '../../hooks/useMenu';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { joinWithDots, scoreText, termText } from '../../utils/recordText';
import { periodText } from './periodText';

export function SchoolSettingsScreen() {
  const navigation = useNavigation();
  const { school } = useMe();
  const hasCards = Boolean(useOpener('CardSettings'));
  const term = activeTerm(school, schoolToday());
  const holiday = school.holidays.find(({ last }) => last >= schoolToday());
  return (
    <Screen title={t('school.settings.title')} subtitle={school.name}>
      <Rows>
        <Row
          icon={SchoolIcon}
          title={t('school.settings.details')}
          caption={joinWithDots(
            zoneLabel(school.timeZone),
            termText(term),
            `${t('school.settings.passMark')} ${scoreText(school.passMark)}`,
          )}
          onPress={() => navigation.navigate('SchoolDetails')}
        />
        <Row
          icon={CalendarRangeIcon}
          title={t('school.terms.title')}
          caption={periodText(termDates(term, school))}
          onPress={() => navigation.navigate('SchoolTerms')}
        />
        <Row
          icon={CalendarOffIcon}
          title={t('school.holidays.title')}
          caption={holiday ? joinWithDots(holiday.name, periodText(holiday)) : t('school.holidays.noneAhead')}
          onPress={() => navigation.navigate('SchoolHolidays')}
        />
        <Row
          icon={BookOpenIcon}
          title={t('school.settings.subjects')}
          caption={t('school.settings.subjectCount', { count: school.subjects.length })}
          onPress={() => navigation.navigate('SchoolSubjects')}
        />
        <Row
          icon={TargetIcon}
          title={t('school.passMarks.title')}
          caption={t('school.passMarks.aim')}
          onPress={() => navigation.navigate('PassMarks')}
        />
        <Row
          icon={ScaleIcon}
          title={t('assessments.weights.title')}
          caption={t('assessments.weights.aim')}
          onPress={() => navigation.navigate('Weights')}
        />
        {hasCards && (
          <Row
            icon={FileTextIcon}
            title={t('cards.settings.title')}
            caption={t('cards.settings.aim')}
            onPress={() => navigation.navigate('CardSettings')}
          />
        )}
        <Row
          icon={ClockIcon}
          title={t('school.settings.sessions')}
          caption={joinWithDots(...school.sessions.map(({ name }) => name))}
          onPress={() => navigation.navigate('SchoolSessions')}
        />
        <Row
          icon={ListChecksIcon}
          title={t('school.setup.title')}
          caption={t('school.setup.aim')}
          onPress={() => navigation.navigate('FirstSteps')}
        />
      </Rows>
    </Screen>
  );
}
