import { activeTerm, zoneLabel } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import ClockIcon from 'lucide-react-native/icons/clock';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import SchoolIcon from 'lucide-react-native/icons/school';
import { Rows } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { joinWithDots, scoreText, termText } from '../../utils/recordText';

export function SchoolSettingsScreen() {
  const navigation = useNavigation();
  const { school } = useMe();
  return (
    <Screen title={t('school.settings.title')} subtitle={school.name}>
      <Rows>
        <Row
          icon={SchoolIcon}
          title={t('school.settings.details')}
          caption={joinWithDots(
            zoneLabel(school.timeZone),
            termText(activeTerm(school, schoolToday())),
            `${t('school.settings.passMark')} ${scoreText(school.passMark)}`,
          )}
          onPress={() => navigation.navigate('SchoolDetails')}
        />
        <Row
          icon={BookOpenIcon}
          title={t('school.settings.subjects')}
          caption={t('school.settings.subjectCount', { count: school.subjects.length })}
          onPress={() => navigation.navigate('SchoolSubjects')}
        />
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
