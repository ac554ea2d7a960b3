import { useNavigation } from '@react-navigation/native';
import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { Text } from '../../../components/Text';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { PeriodCard } from '../PeriodCard';

export function PeriodsScreen() {
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('selection.title')}
      pages={usePages('listAdmissionPeriods', {})}
      empty={{ icon: ClipboardPenIcon, title: t('admission.noPeriod'), text: t('selection.noPeriodHint') }}
      footer={
        <Button
          icon={PlusIcon}
          label={t('selection.addPeriod')}
          onPress={() => navigation.navigate('AdmissionPeriodForm')}
        />
      }
      hasCards
      renderItem={(period) => (
        <PeriodCard
          period={period}
          onPress={() => navigation.navigate('Applicants', { periodId: period.id })}
        >
          <Text variant="strong" color="accentInk">
            {t('selection.applicantCount', { count: period.applicants })}
          </Text>
        </PeriodCard>
      )}
    />
  );
}
