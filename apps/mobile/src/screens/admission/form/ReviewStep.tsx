import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Grid } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { dateText } from '../../../utils/timeText';
import { ApplicationDetails } from '../ApplicationDetails';
import { stepBar, type StepProps } from './stepBar';

export function ReviewStep({ application, goTo }: StepProps) {
  const navigation = useNavigation();
  const { id, status } = application;
  const { run, isBusy } = useAction(async () => {
    await api.submitApplication({ id });
    navigation.dispatch(StackActions.popTo('Application', { id }));
  });
  return (
    <Screen
      {...stepBar('review')}
      footer={
        <Grid>
          <Button kind="outline" label={t('admission.previous')} onPress={() => goTo('documents')} />
          <Button
            label={t(status === 'draft' ? 'common.send' : 'common.done')}
            isBusy={isBusy}
            onPress={run}
          />
        </Grid>
      }
    >
      <Callout text={t('admission.reviewHint', { date: dateText(application.period.closesAt) })} />
      <ApplicationDetails application={application} />
    </Screen>
  );
}
