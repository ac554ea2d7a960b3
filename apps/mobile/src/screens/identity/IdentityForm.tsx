import { endpoints, identityCards } from '@pesantren/contract';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Callout } from '../../components/Callout';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { Labelled } from '../../components/form/Labelled';
import { TextField } from '../../components/form/TextFields';
import { Stack } from '../../components/Layout';
import { PhotoButtons } from '../../components/photo/PhotoButtons';
import { PhotoView } from '../../components/photo/PhotoView';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { CallError } from '../../services/callError';

interface Props {
  /** Why the last try was rejected, or blank. */
  rejection: string;
  onSent: () => void;
}

export function IdentityForm({ rejection, onSent }: Props) {
  const me = useMe();
  const [photo, setPhoto] = useState<Uint8Array>();
  const form = useEntryForm({
    schema: endpoints.submitIdentity.input,
    initial: { card: me.studentId ? 'kia' : 'ktp', idNumber: '' },
    async send(claim) {
      if (!photo) throw new CallError('identity_photo_needed');
      await api.uploadIdentityPhoto({}, { file: photo });
      await api.submitIdentity(claim);
      onSent();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('identity.title')}
      submitLabel={t('identity.submit')}
      onDone={Keyboard.dismiss}
    >
      {rejection ? (
        <Callout tone="bad" title={t('identity.rejected')} text={rejection} />
      ) : (
        <Callout icon={ShieldCheckIcon} text={t('identity.why')} />
      )}
      <Callout icon={IdCardIcon} tone="neutral" title={me.name} text={t('identity.nameHint')} />
      <ChoiceField
        form={form}
        name="card"
        label={t('identity.card')}
        hint={t('identity.cardHint')}
        choices={identityCards.map((value) => ({ value, label: t(`identity.cards.${value}`) }))}
      />
      <TextField
        form={form}
        name="idNumber"
        label={t('identity.idNumber')}
        hint={t('identity.idNumberHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      <Labelled label={t('identity.photo')} hint={t('identity.photoHint')}>
        <Stack gap="s">
          {photo && <PhotoView bytes={photo} label={t('identity.photo')} />}
          <PhotoButtons onPhoto={setPhoto} />
        </Stack>
      </Labelled>
    </FormScreen>
  );
}
