import { type ApplicationStatus, applicationStatuses } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/ListScreen';
import { TabStrip } from '../../../components/TabStrip';
import { useListSearch } from '../../../hooks/useListSearch';
import { usePages } from '../../../hooks/usePages';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { joinWithDots, phoneText } from '../../../utils/recordText';
import { yearText } from '../admissionText';
import { ApplicationRow } from '../ApplicationRow';

/** Drafts come last, and are left out of "All": the family has not sent them. */
const statusTabs = [...applicationStatuses.filter((status) => status !== 'draft'), 'draft' as const];

export function ApplicantsScreen({ periodId }: { periodId: string }) {
  const navigation = useNavigation();
  const [status, setStatus] = useState<ApplicationStatus | ''>('');
  const period = useResource('getAdmissionPeriod', { id: periodId }).data;
  const { search, ...searching } = useListSearch(
    { icon: ClipboardPenIcon, title: t(status ? 'common.noMatch' : 'selection.noApplicants') },
    t('selection.search'),
  );

  return (
    <ListScreen
      title={t('selection.applicants')}
      subtitle={period && yearText(period)}
      action={
        period && (
          <IconButton
            icon={PencilIcon}
            label={t('selection.editPeriod')}
            onPress={() => navigation.navigate('AdmissionPeriodForm', { period })}
          />
        )
      }
      below={
        <TabStrip
          tabs={[
            { value: '' as const, label: t('common.all') },
            ...statusTabs.map((value) => ({ value, label: t(`admission.standing.${value}`) })),
          ]}
          value={status}
          onChange={setStatus}
        />
      }
      pages={usePages('listApplicants', { periodId, search, status: status || undefined })}
      {...searching}
      renderItem={(application) => (
        <ApplicationRow
          application={application}
          caption={
            status === 'draft'
              ? joinWithDots(application.guardianName, phoneText(application.guardianPhone ?? ''))
              : application.priorSchool
          }
          onPress={() => navigation.navigate('ApplicantReview', { id: application.id })}
        />
      )}
    />
  );
}
