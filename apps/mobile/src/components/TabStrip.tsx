import { memo, type RefObject, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../locales/translate';
import { colors, radii, sizes, space } from '../theme';
import { NewDot } from './Badges';
import { Tappable } from './Tappable';
import { Text } from './Text';
interface TabChoice<Value> {
  value: Value;
  label: string;
  hasDot?: boolean;
}

interface StripTabProps extends TabChoice<string> {
  isChosen: boolean;
  onChoose: (value: never) => void;
  strip: RefObject<ScrollView | null>;
}

const ROOM_BEFORE_CHOSEN = 120;

const StripTab = memo(function StripTab({ value, label, hasDot, isChosen, onChoose, strip }: StripTabProps) {
  const left = useRef<number>(undefined);
  const reveal = useCallback(() => {
    if (isChosen && left.current !== undefined)
      strip.current?.scrollTo({ x: Math.max(0, left.current - ROOM_BEFORE_CHOSEN) });
  }, [isChosen, strip]);
  useEffect(reveal, [reveal]);

  return (
    <Tappable
      role="tab"
      aria-selected={isChosen}
      aria-label={hasDot ? t('home.hasNews', { name: label }) : undefined}
      onPress={() => onChoose(value as never)}
      onLayout={({ nativeEvent }) => {
        left.current = nativeEvent.layout.x;
        reveal();
      }}
      style={[styles.tab, isChosen && styles.chosen]}
    >
      <Text variant="label" color={isChosen ? 'accentInk' : 'inkSoft'}>
        {label}
      </Text>
      {hasDot && <NewDot style={styles.dot} />}
    </Tappable>
  );
});

interface Props<Value> {
  tabs: readonly TabChoice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of tinted pills that scrolls the chosen one into view. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <StripTab
            key={tab.value}
            {...tab}
            isChosen={tab.value === value}
            onChoose={onChange}
            strip={strip}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tabs: { flexDirection: 'row', paddingHorizontal: space.m, paddingBottom: space.s },
  tab: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: radii.tile,
  },
  chosen: { backgroundColor: colors.accentTint },
  dot: { position: 'absolute', top: space.s, right: space.xs },
});
