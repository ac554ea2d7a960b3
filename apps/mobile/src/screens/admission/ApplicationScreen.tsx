import { type AdmissionFee, type Application, feeDueOn, formatRupiah, formLockOf } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { LoadedScreen, Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { useIsOnline } from '../../stores/connection';
import { askToConfirm } from '../../stores/overlays';
import { joinWithDots } from '../../utils/recordText';
import { windowText, yearText } from './admissionText';
import { ApplicationDetails, ApplicationProgress } from './ApplicationDetails';
import { owesRegistration, standingOf, standingTones } from './standing';

function FeeButton({ application, fee: { kind, amount } }: { application: Application; fee: AdmissionFee }) {
  const { id, applicantName } = application;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { run, isBusy } = useAction(() => api.reRegisterForFree({ id }));
  const waiting = useResource('listPayments', { targetId: id }).data?.items.find(
    ({ checkoutUrl }) => checkoutUrl,
  );
  if (waiting)
    return (
      <Button
        kind="outline"
        icon={ClockIcon}
        label={t('admission.paymentWaiting')}
        onPress={() => navigation.navigate('Payment', { id: waiting.id })}
      />
    );
  if (!amount) return <Button label={t('admission.reRegister')} isBusy={isBusy} onPress={run} />;
  return (
    <Button
      label={t('admission.pay', { amount: formatRupiah(amount) })}
      disabled={!isOnline}
      onPress={() =>
        navigation.navigate('Pay', {
          order: { purpose: 'admission', targetId: id, amount },
          title: joinWithDots(t(`admission.fees.${kind}`), applicantName),
        })
      }
    />
  );
}

function DiscardButton({ id }: { id: string }) {
  const navigation = useNavigation();
  const label = t('admission.discard');
  const { run, isBusy } = useAction(async () => {
    const question = { title: `${label}?`, text: t('admission.discardEffect'), confirmLabel: label };
    if (!(await askToConfirm({ ...question, isDestructive: true }))) return;
    await api.discardApplication({ id });
    navigation.goBack();
  });
  return <Button kind="danger" label={label} isBusy={isBusy} onPress={run} />;
}

/** Where a family's application stands, and what to do next. */
export function ApplicationScreen({ id }: { id: string }) {
  const navigation = useNavigation();
  const resource = useResource('getApplication', { id });
  const application = resource.data;
  if (!application)
    return (
      <LoadedScreen title={t('admission.title')} resource={resource}>
        {() => null}
      </LoadedScreen>
    );

  const standing = standingOf(application);
  const fee = feeDueOn(application);
  const isDraft = standing === 'draft';
  const editButton = !formLockOf(application, schoolToday()) && (
    <Button
      kind={isDraft ? 'primary' : 'outline'}
      label={t(isDraft ? 'admission.continueForm' : 'admission.editForm')}
      onPress={() => navigation.navigate('ApplicationForm', { id })}
    />
  );
  return (
    <Screen
      title={application.applicantName}
      subtitle={yearText(application.period)}
      resource={resource}
      footer={isDraft ? editButton : fee && <FeeButton application={application} fee={fee} />}
    >
      <Callout
        tone={standingTones[standing]}
        title={t(`admission.standing.${standing}`)}
        text={
          isDraft && !editButton
            ? t('admission.onlyDuring', { dates: windowText(application.period) })
            : t(`admission.next.${standing}`)
        }
      />
      {standing !== 'fee_due' && owesRegistration(application) && (
        <Callout tone="waiting" text={t('admission.feeStillDue')} />
      )}
      {!isDraft && <ApplicationProgress application={application} />}
      <ApplicationDetails application={application} />
      {isDraft ? <DiscardButton id={id} /> : editButton}
    </Screen>
  );
}
