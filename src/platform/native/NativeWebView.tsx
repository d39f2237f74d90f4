import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../web-view';

export function NativeWebView({
  url,
  accessibilityLabel,
  style,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      allowsInlineMediaPlayback
      bounces={false}
      containerStyle={style}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      // A large panorama can exhaust the web process's memory.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
