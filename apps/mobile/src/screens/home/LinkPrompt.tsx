import { useNavigation } from '@react-navigation/native';
import LinkIcon from 'lucide-react-native/icons/link';
import PlusIcon from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { colors, radii, sizes, space } from '../../theme';
import { staffRolesText } from '../../utils/recordText';
import { NightCard } from './NightCard';

export function LinkPrompt() {
  const navigation = useNavigation();
  const staffTitle = staffRolesText(useMe().roles);
  const openLinking = () => navigation.navigate('LinkStudent');
  // Few of the staff have a child at the school.
  if (staffTitle)
    return (
      <Inline wraps style={styles.staff}>
        <Text color="accentSoft">{staffTitle}</Text>
        <Tappable onPress={openLinking} style={styles.quietButton}>
          <PlusIcon size={18} color={colors.white} />
          <Text variant="label" color="white">
            {t('linking.title')}
          </Text>
        </Tappable>
      </Inline>
    );
  return (
    <NightCard>
      <Stack gap="xs">
        <Text variant="subtitle" color="white">
          {t('home.linkPrompt')}
        </Text>
        <Text variant="caption" color="accentSoft">
          {t('home.linkPromptText')}
        </Text>
      </Stack>
      <Button icon={LinkIcon} label={t('linking.title')} onPress={openLinking} />
    </NightCard>
  );
}

const styles = StyleSheet.create({
  staff: { justifyContent: 'space-between' },
  quietButton: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radii.full,
    backgroundColor: colors.nightBorder,
  },
});
