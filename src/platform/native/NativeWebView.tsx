import { useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../web-view';

export function NativeWebView({
  url,
  accessibilityLabel,
  style,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  const hasHttpErrorRef = useRef(false);

  function handleHttpError(): void {
    hasHttpErrorRef.current = true;
    onError();
  }

  // The library also reports the server's error page as loaded.
  function handleLoad(): void {
    if (!hasHttpErrorRef.current) {
      onLoad();
    }
  }

  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      allowsInlineMediaPlayback
      bounces={false}
      containerStyle={style}
      onLoad={handleLoad}
      onError={() => onError()}
      onHttpError={handleHttpError}
      // A large panorama can exhaust the web process's memory.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
