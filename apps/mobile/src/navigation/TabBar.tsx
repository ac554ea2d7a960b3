import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useMenu } from '../hooks/useMenu';
import { t } from '../locales/translate';
import { colors } from '../theme';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {useMenu('tab').map(({ name, label, icon: Icon }) => {
        const isChosen = state.routes[state.index]?.name === name;
        const color = isChosen ? 'accentInk' : 'inkSoft';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isChosen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon size={24} color={colors[color]} strokeWidth={isChosen ? 2.4 : 2} />
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(label)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.white,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  tab: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 12 },
});
