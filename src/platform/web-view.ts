import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewProps {
  url: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onLoad(): void;
  /** Called on a network failure and on an HTTP error status. */
  onError(): void;
}
