import React from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../themes';
import Touchable from '../buttons/Touchable';
import ThemedText from '../texts/ThemedText';

interface OptionTabProps extends React.ComponentProps<typeof Touchable> {
  label: string;
  selected: boolean;
  labelColor: ColorName;
  /** Styles the visible pill, which is smaller than the touch target. */
  pillStyle: StyleProp<ViewStyle>;
}

function OptionTab({
  label,
  selected,
  labelColor,
  pillStyle,
  ...touchableProps
}: OptionTabProps): React.JSX.Element {
  return (
    <Touchable role="tab" aria-selected={selected} {...touchableProps}>
      <View style={pillStyle}>
        <ThemedText variant="label" color={labelColor} centered>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

export default OptionTab;
