import { useNavigation } from '@react-navigation/native';
import BedIcon from 'lucide-react-native/icons/bed';
import { Pill } from '../../../components/Badges';
import { Rows } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { useIllnessNow } from '../../../hooks/useIllnessNow';
import { useMe } from '../../../hooks/useMe';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { decisionText, outcomeTones } from '../../../utils/illnessText';
import { joinWithDots } from '../../../utils/recordText';

const NAMES_SHOWN = 3;

/** On Home. An admin who is not of the clinic is asked only about the cases that she opened. */
export function DueCasesPrompt() {
  const navigation = useNavigation();
  const me = useMe();
  const stateOf = useIllnessNow();
  const names = (usePages('listOpenCases', {}).data ?? [])
    .filter((visit) => stateOf(visit).isDue && (me.roles.includes('health') || visit.staffId === me.id))
    .map(({ studentName }) => studentName);
  if (!names.length) return null;
  return (
    <Rows>
      <Row
        icon={BedIcon}
        tone="waiting"
        title={t('illness.clinic.due')}
        caption={[...names.slice(0, NAMES_SHOWN), ...(names.length > NAMES_SHOWN ? ['…'] : [])].join(', ')}
        onPress={() => navigation.navigate('OpenCases')}
      />
    </Rows>
  );
}

export function OpenCasesScreen() {
  const navigation = useNavigation();
  const stateOf = useIllnessNow();
  return (
    <ListScreen
      title={t('illness.clinic.openCases')}
      pages={usePages('listOpenCases', {})}
      empty={{
        icon: BedIcon,
        title: t('illness.clinic.noOpenCases'),
        text: t('illness.clinic.noOpenCasesText'),
      }}
      renderItem={(visit) => {
        const { outcome, lastDay, state, isDue } = stateOf(visit);
        const label = t(state === 'lapsed' ? 'illness.clinic.lastDayPassed' : 'illness.clinic.lastDayToday');
        return (
          <Row
            icon={BedIcon}
            tone={outcomeTones[outcome]}
            title={visit.studentName}
            caption={`${joinWithDots(visit.studentClass, visit.complaint)}\n${decisionText(outcome, lastDay)}`}
            trailing={isDue && <Pill tone={state === 'lapsed' ? 'bad' : 'waiting'} label={label} />}
            onPress={() => navigation.navigate('ClinicCase', { studentId: visit.studentId, id: visit.id })}
          />
        );
      }}
    />
  );
}
