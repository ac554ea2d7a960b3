import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../locales/translate';
import { colors, radii, sizes, space } from '../theme';
import { NewDot } from './Badges';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  tabs: readonly { value: Value; label: string; hasDot?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of tinted pills that scrolls the chosen one into view. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const strip = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  const reveal = useCallback(
    (tab: Value) => strip.current?.scrollTo({ x: Math.max(0, (offsets.current.get(tab) ?? 0) - 120) }),
    [],
  );
  useEffect(() => void reveal(value), [reveal, value]);

  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Tappable
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            aria-label={tab.hasDot ? t('home.hasNews', { name: tab.label }) : undefined}
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent }) => {
              offsets.current.set(tab.value, nativeEvent.layout.x);
              if (tab.value === value) reveal(value);
            }}
            style={[styles.tab, tab.value === value && styles.chosen]}
          >
            <Text variant="label" color={tab.value === value ? 'accentInk' : 'inkSoft'}>
              {tab.label}
            </Text>
            {tab.hasDot && <NewDot style={styles.dot} />}
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tabs: { flexDirection: 'row', paddingHorizontal: space.m, paddingBottom: space.s },
  tab: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: 13, borderRadius: radii.tile },
  chosen: { backgroundColor: colors.accentTint },
  dot: { position: 'absolute', top: space.s, right: space.xs },
});
