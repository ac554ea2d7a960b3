import { admissionPhase, limits } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { Card, Rows, Section } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Placeholder } from '../../components/Placeholder';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePages } from '../../hooks/usePages';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { yearText } from './admissionText';
import { ApplicationRow } from './ApplicationRow';
import { PeriodCard } from './PeriodCard';

function OwnApplications() {
  const navigation = useNavigation();
  return (
    <Loaded resource={usePages('listOwnApplications', { limit: limits.pageRows })}>
      {(applications) =>
        applications.length > 0 && (
          <Section title={t('admission.own')}>
            <Rows>
              {applications.map((application) => (
                <ApplicationRow
                  key={application.id}
                  application={application}
                  caption={yearText(application.period)}
                  onPress={() => navigation.navigate('Application', { id: application.id })}
                />
              ))}
            </Rows>
          </Section>
        )
      }
    </Loaded>
  );
}

/** The admission period, and the user's own applications. */
export function IntakeScreen() {
  const navigation = useNavigation();
  const admission = useResource('getAdmission', {});
  const period = admission.data?.period;
  const openForm = () => navigation.navigate('ApplicationForm');
  const footer =
    period &&
    (admissionPhase(period, schoolToday()) === 'open' ? (
      <Button icon={PlusIcon} label={t('admission.apply')} onPress={openForm} />
    ) : (
      <Button kind="outline" label={t('admission.viewForm')} onPress={openForm} />
    ));

  return (
    <LoadedScreen title={t('admission.title')} resource={admission} footer={footer}>
      {() =>
        period ? (
          <>
            <PeriodCard period={period} />
            <OwnApplications />
            {period.information ? (
              <Section title={t('admission.information')}>
                <Card>
                  <Text selectable>{period.information}</Text>
                </Card>
              </Section>
            ) : null}
          </>
        ) : (
          <Placeholder
            icon={ClipboardPenIcon}
            title={t('admission.noPeriod')}
            text={t('admission.noPeriodHint')}
          />
        )
      }
    </LoadedScreen>
  );
}
