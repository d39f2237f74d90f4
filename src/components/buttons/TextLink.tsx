import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, type ColorName } from '../../themes';
import ThemedText from '../texts/ThemedText';
import Touchable from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function TextLink({
  label,
  onPress,
  color = 'success',
  disabled,
  style,
}: TextLinkProps): React.JSX.Element {
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <ThemedText variant="label" color={color}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});

export default TextLink;
