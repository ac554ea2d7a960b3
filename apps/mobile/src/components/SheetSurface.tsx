import XIcon from 'lucide-react-native/icons/x';
import { useContext, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSheetSlide } from '../hooks/useSheetSlide';
import { WindowInsetsContext } from '../hooks/windowInsets';
import { t } from '../locales/translate';
import { noteTap, shieldLastTap } from '../stores/lastTap';
import type { SheetProps } from '../stores/sheets';
import { colors, radii, space } from '../theme';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Scroller } from './Scroller';
import { Scrim, SheetPanel, sheetStyles } from './SheetPanel';
import { Text } from './Text';

const isWeb = Platform.OS === 'web';

interface Props extends SheetProps {
  isCovered: boolean;
  /** A browser moves the focus into a new Modal, but not into a sheet that opens inside it. */
  takesFocus?: boolean;
}

const focus = (view: View | null) => view?.focus();

export function SheetSurface({ title, onClose, children, isCovered, takesFocus }: Props) {
  const { top, bottom } = useContext(WindowInsetsContext);
  const { shift, height, onLayout, drag } = useSheetSlide(onClose);
  useLayoutEffect(() => shieldLastTap, []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={isCovered}
      {...(isWeb && { inert: isCovered })}
      style={[sheetStyles.layer, { paddingTop: top + space.xxl }]}
    >
      <Scrim shift={shift} height={height} />
      <Pressable
        style={StyleSheet.absoluteFill}
        onPress={(event) => {
          noteTap(event);
          onClose();
        }}
        accessible={false}
        tabIndex={-1}
        ref={isWeb && takesFocus ? focus : undefined}
      />
      <SheetPanel shift={shift} onLayout={onLayout}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.grip} />
            <Inline style={styles.titleLine}>
              <Stack fills>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              </Stack>
              <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
            </Inline>
          </View>
        </GestureDetector>
        <Scroller tabIndex={isWeb ? 0 : undefined}>
          <Stack
            style={{
              paddingHorizontal: space.gutter,
              paddingTop: space.xs,
              paddingBottom: bottom + space.gutter,
            }}
          >
            {children}
          </Stack>
        </Scroller>
      </SheetPanel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  grip: {
    alignSelf: 'center',
    width: 40,
    height: space.xs,
    marginTop: space.s,
    borderRadius: radii.full,
    backgroundColor: colors.hairline,
  },
  titleLine: { paddingHorizontal: space.gutter, paddingTop: space.s, paddingBottom: space.m },
});
