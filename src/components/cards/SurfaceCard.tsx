import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme } from '../../themes';
import Touchable from '../buttons/Touchable';

interface SurfaceCardProps {
  children: React.ReactNode;
  outlined?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

function SurfaceCard({
  children,
  outlined = false,
  onPress,
  style,
}: SurfaceCardProps): React.JSX.Element {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    outlined
      ? [
          styles.outlined,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]
      : { backgroundColor: colors.surface },
    style,
  ];

  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
  outlined: { borderWidth: 1 },
});

export default SurfaceCard;
