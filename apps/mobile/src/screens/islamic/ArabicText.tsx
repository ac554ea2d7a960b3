import { Platform, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { ARABIC_FONT } from './bundledTexts';

export function ArabicText({ isSmall, children }: { isSmall?: boolean; children: string }) {
  return (
    <Text
      accessibilityLanguage="ar"
      {...Platform.select({ web: { lang: 'ar' } })}
      style={[styles.arabic, isSmall && styles.small]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The lines are tall because the marks stack far above and below the letters.
  arabic: {
    fontFamily: ARABIC_FONT,
    fontSize: 26,
    lineHeight: 64,
    paddingVertical: space.xs,
    textAlign: 'right',
    writingDirection: 'rtl',
  },
  small: { fontSize: 20, lineHeight: 44, paddingVertical: 0 },
});
