import { StyleSheet, View } from 'react-native';
import { Grid } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMenu } from '../../hooks/useMenu';
import { t } from '../../locales/translate';
import { colors, radii, space } from '../../theme';

const SHORTCUTS = 2;

export function Tiles() {
  // Staff get their first tools here too, ahead of what every user has.
  const tiles = [...useMenu('tool').slice(0, SHORTCUTS), ...useMenu('tile')];
  const isCramped = useIsCramped();
  return (
    <Grid>
      {tiles.map(({ label, icon: Icon, open }, index) => (
        <Tappable
          key={label}
          onPress={open}
          style={[
            styles.tile,
            index === 0 && styles.first,
            (isCramped || (index % 2 === 0 && index === tiles.length - 1)) && styles.alone,
          ]}
        >
          <View style={styles.disc}>
            <Icon size={20} color={colors.accentInk} />
          </View>
          <Text variant="subtitle" color={index === 0 ? 'white' : 'ink'} style={styles.label}>
            {t(label)}
          </Text>
        </Tappable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: space.m,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  alone: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
  first: { backgroundColor: colors.accentInk },
  disc: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
  },
});
