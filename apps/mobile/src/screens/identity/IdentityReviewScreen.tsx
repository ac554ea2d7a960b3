import { endpoints } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, Section } from '../../components/Card';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Grid } from '../../components/Layout';
import { DownloadedPhoto } from '../../components/photo/PhotoView';
import { Fact } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useDownload } from '../../hooks/useDownload';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { showToast } from '../../stores/overlays';
import { phoneText } from '../../utils/recordText';

interface RejectionProps {
  id: string;
  onRejected: () => void;
  onClose: () => void;
}

function RejectionSheet({ id, onRejected, onClose }: RejectionProps) {
  const form = useEntryForm({
    schema: endpoints.rejectIdentity.input,
    initial: { id, reason: '' },
    send: (rejection) => api.rejectIdentity(rejection).then(onRejected),
  });
  return (
    <Sheet title={t('identity.rejectTitle')} onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        label={t('identity.reason')}
        hint={t('identity.reasonHint')}
        multiline
      />
      <SubmitButton form={form} kind="danger" label={t('identity.reject')} />
    </Sheet>
  );
}

function Decision({ id, isOwn }: { id: string; isOwn: boolean }) {
  const navigation = useNavigation();
  const [isRejecting, setRejecting] = useState(false);
  function finish(outcome: 'verified' | 'rejected') {
    setRejecting(false);
    showToast(t(`identity.${outcome}`));
    navigation.goBack();
  }
  const approval = useAction(() => api.approveIdentity({ id }).then(() => finish('verified')));
  return (
    <>
      <Grid>
        <Button kind="danger" label={t('identity.reject')} onPress={() => setRejecting(true)} />
        <Button
          label={t('identity.approve')}
          disabled={isOwn}
          isBusy={approval.isBusy}
          onPress={approval.run}
        />
      </Grid>
      {isRejecting && (
        <RejectionSheet id={id} onRejected={() => finish('rejected')} onClose={() => setRejecting(false)} />
      )}
    </>
  );
}

export function IdentityReviewScreen({ id }: { id: string }) {
  const claim = useDownload(() => api.getIdentityClaim({ id }));
  const isOwn = claim.data?.userId === useMe().id;
  return (
    <LoadedScreen
      title={t('identity.review')}
      resource={claim}
      footer={claim.data && <Decision id={id} isOwn={isOwn} />}
    >
      {({ name, phone, card, idNumber, isNumberInUse }) => (
        <>
          {isOwn && <Callout tone="waiting" text={t('error.own_identity')} />}
          {isNumberInUse && <Callout tone="waiting" text={t('identity.numberInUse')} />}
          <Card>
            <Fact label={t('identity.name')} value={name} />
            <Fact label={t('identity.idNumber')} value={idNumber.replace(/\d{4}\B/g, '$& ')} />
            <Fact label={t('identity.phone')} value={phoneText(phone)} />
          </Card>
          <Section title={t(`identity.cards.${card}`)}>
            <DownloadedPhoto label={t('identity.photo')} load={() => api.getIdentityPhoto({ id })} />
            <Text variant="caption">{t('identity.reviewHint')}</Text>
          </Section>
        </>
      )}
    </LoadedScreen>
  );
}
