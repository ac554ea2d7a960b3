import { field, shape } from '@pesantren/contract';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { Callout } from '../../components/Callout';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Screen } from '../../components/Screen';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { phoneText } from '../../utils/recordText';

const ownName = shape.object({ name: field.label });

export function OwnNameScreen() {
  const { name, phone, identityStatus } = useMe();
  const form = useEntryForm({ schema: ownName, initial: { name }, send: api.updateMe });
  const number = <Callout icon={SmartphoneIcon} title={phoneText(phone)} text={t('settings.numberHint')} />;
  if (name && (identityStatus === 'verified' || identityStatus === 'pending'))
    return (
      <Screen title={t('settings.account')}>
        <Callout
          icon={IdCardIcon}
          title={name}
          text={t(identityStatus === 'pending' ? 'error.name_in_review' : 'error.name_verified')}
        />
        {number}
      </Screen>
    );
  return (
    <FormScreen title={t('settings.account')} form={form}>
      <TextField form={form} name="name" label={t('auth.name')} autoComplete="name" autoCapitalize="words" />
      {number}
    </FormScreen>
  );
}
