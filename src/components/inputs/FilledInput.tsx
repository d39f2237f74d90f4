import React, { useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { fonts, sizes, spacing, useTheme } from '../../themes';
import type { IconComponent } from '../icons/ThemedIcon';
import InputBox from './InputBox';

export interface FilledInputProps extends Omit<TextInputProps, 'style'> {
  icon?: IconComponent;
  /** Drawn at the end of the box, usually an IconButton. */
  trailing?: React.ReactNode;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: React.Ref<TextInput>;
}

function FilledInput({
  icon,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FilledInputProps): React.JSX.Element {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { readOnly, multiline } = inputProps;

  return (
    <InputBox
      icon={icon}
      focused={isFocused && !readOnly}
      invalid={invalid}
      style={style}
    >
      <TextInput
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          { color: readOnly ? colors.textMuted : colors.text },
        ]}
      />
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    // InputBox draws the focus outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
});

export default FilledInput;
