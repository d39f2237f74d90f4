import React from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../themes';

/** Forwards every prop, because Android passes the scroll view as `children`. */
function ThemedRefreshControl(props: RefreshControlProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <RefreshControl
      tintColor={colors.success}
      colors={[colors.success]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}

export default ThemedRefreshControl;
