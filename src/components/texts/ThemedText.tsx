import React from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  maxFontScales,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../themes';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

function ThemedText({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...textProps
}: ThemedTextProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default ThemedText;
