import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import type { WebViewProps } from '../../../src/platform';

/** An iframe does not report failures, so `onError` is never called. */
export function BrowserWebView(props: WebViewProps): ReactElement {
  return (
    <View style={props.style}>
      <iframe
        data-testid="web-view"
        src={props.url}
        title={props.accessibilityLabel}
        style={frameStyle}
        onLoad={() => props.onLoad()}
      />
    </View>
  );
}

const frameStyle: CSSProperties = { border: 0, flex: 1, width: '100%' };
