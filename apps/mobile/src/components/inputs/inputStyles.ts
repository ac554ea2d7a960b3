import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.l,
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.white,
  },
  // Below 16, Safari zooms the page when a field takes the focus.
  text: { fontSize: 16, color: colors.ink },
  code: { fontWeight: '700', letterSpacing: 3 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});

/** Whether the field around an input shows an error. */
export const InvalidContext = createContext(false);

export const useChooserStyle = () => [inputStyles.box, useContext(InvalidContext) && inputStyles.invalid];
