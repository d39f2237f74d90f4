import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewProps {
  /** The `uri` of a `LocalFile`. */
  uri: string;
  style?: StyleProp<ViewStyle>;
  onError(): void;
}
