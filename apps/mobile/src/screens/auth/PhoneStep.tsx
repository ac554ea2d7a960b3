import { endpoints } from '@pesantren/contract';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/Badges';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/FormScreen';
import { Labelled } from '../../components/form/Labelled';
import { TextField } from '../../components/form/TextFields';
import { LanguageChips } from '../../components/inputs/LanguageChips';
import { Inline, Stack } from '../../components/Layout';
import { NightScreen } from '../../components/NightHeader';
import { OpenInApp } from '../../components/OpenInApp';
import { Text } from '../../components/Text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { openPrivacyPage } from '../../services/privacyPage';
import { usePreferences } from '../../stores/preferences';
import { space } from '../../theme';
import { DemoRoles } from './DemoRoles';
import type { StepProps } from './steps';
import { useWelcome } from './useWelcome';

export function PhoneStep({ navigation }: StepProps<'Phone'>) {
  usePreferences((preferences) => preferences.language);
  const school = useWelcome();

  // An earlier code may have arrived, whoever asked for it.
  const [refusedPhone, setRefusedPhone] = useState<string>();
  const form = useEntryForm({
    schema: endpoints.requestCode.input,
    initial: { phone: '' },
    async send({ phone }) {
      await api.requestCode({ phone }).catch((error: unknown) => {
        setRefusedPhone(phone);
        throw error;
      });
      navigation.navigate('Code', { phone });
    },
  });
  const typed = useWatch({ control: form.control, name: 'phone' });

  const lead = (
    <Inline style={styles.lead}>
      <IconTile icon={MoonStarIcon} />
      <Stack fills>
        <Text variant="subtitle" color="white">
          {school?.schoolName}
        </Text>
      </Stack>
    </Inline>
  );
  return (
    <NightScreen
      lead={lead}
      title={t('auth.welcome')}
      text={t('auth.welcomeText')}
      footer={
        <>
          <SubmitButton form={form} label={t(form.failure ? 'common.retry' : 'auth.sendCode')} />
          {form.failure && refusedPhone ? (
            <Button
              kind="plain"
              label={t('auth.haveCode')}
              onPress={() => navigation.navigate('Code', { phone: refusedPhone })}
            />
          ) : null}
        </>
      }
    >
      <Stack gap="xl">
        <TextField
          form={form}
          name="phone"
          label={t('auth.phone')}
          hint={t('auth.phoneHint')}
          placeholder="0812 3456 7890"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={form.submit}
        />
        <Labelled label={t('auth.language')}>
          <LanguageChips />
        </Labelled>
        <OpenInApp />
        {school?.isDemo && (
          <DemoRoles
            phone={typed}
            onChoose={(phone) => form.setValue('phone', phone, { shouldValidate: true })}
          />
        )}
        <Button kind="plain" isSmall label={t('auth.privacyPolicy')} onPress={openPrivacyPage} />
      </Stack>
    </NightScreen>
  );
}

const styles = StyleSheet.create({ lead: { marginBottom: space.xl } });
