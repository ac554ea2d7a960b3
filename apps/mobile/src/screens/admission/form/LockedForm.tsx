import { type AdmissionPeriod, type Application, formLockOf } from '@pesantren/contract';
import LockIcon from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { Callout } from '../../../components/Callout';
import { Labelled } from '../../../components/form/Labelled';
import { TextBox } from '../../../components/inputs/TextBox';
import { Screen } from '../../../components/Screen';
import { t } from '../../../locales/translate';
import { colors } from '../../../theme';
import { answersOf, windowText, yearText } from '../admissionText';

interface Props {
  lock: ReturnType<typeof formLockOf>;
  period: AdmissionPeriod;
  application?: Application;
}

export function LockedForm({ lock, period, application }: Props) {
  return (
    <Screen title={t('admission.form')} subtitle={yearText(period)}>
      <Callout
        tone="waiting"
        icon={LockIcon}
        title={t('admission.readOnly')}
        text={
          lock === 'admission_closed'
            ? t('admission.onlyDuring', { dates: windowText(period) })
            : t('error.selection_started')
        }
      />
      {answersOf(application).map(({ label, value }) => (
        <Labelled key={label} label={label}>
          <TextBox label={label} value={value} readOnly style={styles.locked} />
        </Labelled>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ locked: { backgroundColor: colors.well } });
