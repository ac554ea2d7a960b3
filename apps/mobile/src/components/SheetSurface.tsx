import XIcon from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useContext, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { WindowInsetsContext } from '../hooks/windowInsets';
import { t } from '../locales/translate';
import { noteTap, shieldLastTap } from '../stores/lastTap';
import { colors, radii, sizes, space } from '../theme';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Scroller } from './Scroller';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

export function SheetSurface({
  title,
  onClose,
  children,
  above,
  isCovered,
}: SheetProps & { above?: ReactNode; isCovered?: boolean }) {
  const { top, bottom } = useContext(WindowInsetsContext);
  useLayoutEffect(() => shieldLastTap, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
      aria-hidden={isCovered}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.xxl }]}>
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={(event) => {
            noteTap(event);
            onClose();
          }}
          accessible={false}
          tabIndex={-1}
        />
        <View style={styles.sheet}>
          <Inline style={styles.titleLine}>
            <Stack fills>
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </Stack>
            <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
          </Inline>
          <Scroller tabIndex={Platform.OS === 'web' ? 0 : undefined}>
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
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.pageWidth,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  titleLine: { padding: space.gutter, paddingBottom: space.m },
});
