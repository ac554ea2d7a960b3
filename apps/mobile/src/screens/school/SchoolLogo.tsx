import { limits } from '@pesantren/contract';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Labelled } from '../../components/form/Labelled';
import { Inline, Stack } from '../../components/Layout';
import { StepButton } from '../../components/StepButton';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { chooseFile } from '../../services/chooseFile';
import { colors, radii } from '../../theme';

// As a file and not a photo, which would become a JPEG on the phone and turn a clear background black.
async function chooseLogo() {
  const file = await chooseFile(limits.imageBytes, ['image/png', 'image/jpeg', 'image/webp']);
  if (!file) return undefined;
  await api.setSchoolLogo({}, { file: file.bytes });
  return t('cards.settings.logoSaved');
}

export function SchoolLogo({ logo }: { logo: string | null }) {
  return (
    <Labelled label={t('cards.settings.logo')} hint={t('cards.settings.logoHint')}>
      <Inline>
        {logo ? (
          <Image
            source={{ uri: `data:image/jpeg;base64,${logo}` }}
            accessibilityLabel={t('cards.settings.logo')}
            contentFit="contain"
            style={styles.logo}
          />
        ) : null}
        <Stack fills gap="s">
          <StepButton
            kind="outline"
            label={t(logo ? 'cards.settings.changeLogo' : 'cards.settings.addLogo')}
            take={chooseLogo}
          />
          {logo ? (
            <DestructiveButton label={t('cards.settings.removeLogo')} act={() => api.removeSchoolLogo()} />
          ) : null}
        </Stack>
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  logo: { width: 96, height: 96, borderRadius: radii.tile, backgroundColor: colors.white },
});
