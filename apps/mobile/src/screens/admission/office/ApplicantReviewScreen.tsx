import { type Application, canMoveApplication, selectionDecisions } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card, Section } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { Fact } from '../../../components/Row';
import { LoadedScreen } from '../../../components/Screen';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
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

export function ApplicantReviewScreen({ id }: { id: string }) {
  const resource = useResource('getApplication', { id });
  const { data } = resource;
  return (
    <LoadedScreen
      title={data?.applicantName ?? t('selection.applicants')}
      subtitle={data && t(`admission.standing.${standingOf(data)}`)}
      resource={resource}
      footer={data && !data.studentId && <Decisions application={data} />}
    >
      {(application) => (
        <>
          {standingOf(application) === 'fee_due' && (
            <Callout tone="waiting" text={t('selection.awaitsFee')} />
          )}
          <ApplicationProgress application={application} />
          <ApplicationDetails application={application} />
          <Section title={t('selection.guardian')}>
            <Card>
              <Fact label={t(`records.relation.${application.relation}`)} value={application.guardianName} />
              <Fact label={t('identity.phone')} value={phoneText(application.guardianPhone ?? '')} />
            </Card>
          </Section>
        </>
      )}
    </LoadedScreen>
  );
}
