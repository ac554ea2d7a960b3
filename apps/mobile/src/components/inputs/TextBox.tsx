import { limits } from '@pesantren/contract';
import SearchIcon from 'lucide-react-native/icons/search';
import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, space } from '../../theme';
import { inputStyles } from './inputStyles';

export interface TextBoxProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, isInvalid, style, ...rest }: TextBoxProps) {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.inkSoft}
      style={[
        inputStyles.box,
        inputStyles.text,
        styles.input,
        rest.multiline && styles.tall,
        isInvalid && inputStyles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

export function SearchBox(props: TextBoxProps) {
  return (
    <View style={styles.search}>
      <TextBox
        placeholder={props.label}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={limits.nameLength}
        style={styles.searchInput}
        {...props}
      />
      <View style={styles.searchIcon}>
        <SearchIcon size={20} color={colors.inkSoft} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { outlineColor: colors.accentInk },
  tall: { minHeight: 108, paddingVertical: space.m, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 46 },
  searchIcon: { position: 'absolute', left: space.l, pointerEvents: 'none' },
});
