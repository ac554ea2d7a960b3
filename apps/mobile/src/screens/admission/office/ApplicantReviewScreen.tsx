import { type Application, canMoveApplication, isRemovable, selectionDecisions } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card, Section } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { Fact } from '../../../components/Row';
import { LoadedScreen } from '../../../components/Screen';
import { StepButton } from '../../../components/StepButton';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { askToConfirm } from '../../../stores/overlays';
import { phoneText } from '../../../utils/recordText';
import { ApplicationDetails, ApplicationProgress } from '../ApplicationDetails';
import { standingOf } from '../standing';

function Decisions({ application }: { application: Application }) {
  const navigation = useNavigation();
  const { id, applicantName } = application;
  if (application.status === 're_registered')
    return (
      <Button
        label={t('selection.enrol')}
        onPress={() => navigation.navigate('Enrolment', { id, applicantName })}
      />
    );
  return (
    <Grid>
      {selectionDecisions
        .filter((status) => canMoveApplication(application.status, status))
        .reverse()
        .map((status) => (
          <Button
            key={status}
            kind={status === 'rejected' ? 'danger' : 'primary'}
            label={t(`selection.decide.${status}`)}
            disabled={status === 'in_selection' && standingOf(application) === 'fee_due'}
            onPress={() => navigation.navigate('AdmissionDecision', { id, applicantName, status })}
          />
        ))}
    </Grid>
  );
}

function RemoveButton({ id, wholeAccount }: { id: string; wholeAccount?: boolean }) {
  const navigation = useNavigation();
  const label = t(wholeAccount ? 'selection.removeAll' : 'selection.remove');

  async function remove() {
    const text = t(wholeAccount ? 'selection.removeAllEffect' : 'selection.removeEffect');
    const confirmLabel = t('selection.removeConfirm');
    if (!(await askToConfirm({ title: `${label}?`, text, confirmLabel, isDestructive: true })))
      return undefined;
    const { removed } = await api.removeApplication({ id, wholeAccount });
    navigation.goBack();
    return t('selection.removed', { count: removed });
  }
  return <StepButton isSmall={false} kind="danger" label={label} take={remove} />;
}

export function ApplicantReviewScreen({ id }: { id: string }) {
  const resource = useResource('getApplication', { id });
  const { data } = resource;
  return (
    <LoadedScreen
      title={data?.applicantName ?? t('selection.applicants')}
      subtitle={data && t(`admission.standing.${standingOf(data)}`)}
      resource={resource}
      footer={data && data.status !== 'draft' && !data.studentId && <Decisions application={data} />}
    >
      {(application) => (
        <>
          {standingOf(application) === 'fee_due' && (
            <Callout tone="waiting" text={t('selection.awaitsFee')} />
          )}
          {application.status !== 'draft' && <ApplicationProgress application={application} />}
          <ApplicationDetails application={application} />
          <Section title={t('selection.guardian')}>
            <Card>
              <Fact label={t(`records.relation.${application.relation}`)} value={application.guardianName} />
              <Fact label={t('identity.phone')} value={phoneText(application.guardianPhone ?? '')} />
            </Card>
          </Section>
          {isRemovable(application) && (
            <>
              <RemoveButton id={id} />
              <RemoveButton id={id} wholeAccount />
            </>
          )}
        </>
      )}
    </LoadedScreen>
  );
}
