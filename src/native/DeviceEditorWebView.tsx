import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { EditorWebViewProps } from '../editor/editorWebView';
import { editorHtml } from '../generated/editorHtml';

// Gives the page an origin. The `.invalid` domain is reserved and never resolves.
const BASE_URL = 'https://editor.yamloft.invalid/';
// A module constant, because a changed `source` reloads the page.
const SOURCE = { html: editorHtml, baseUrl: BASE_URL };
// The WebView passes a URL outside this list to the system, which opens it.
const ORIGIN_WHITELIST = ['*'];

function isEditorPageRequest({ url }: WebViewNavigation): boolean {
  return url === BASE_URL || url === 'about:blank';
}

export function DeviceEditorWebView({
  ref,
  onMessage,
  onTerminated,
}: EditorWebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data => webViewRef.current?.postMessage(data),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={SOURCE}
      style={styles.webView}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={() => onTerminated()}
      onContentProcessDidTerminate={() => onTerminated()}
      // The page cannot navigate.
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isEditorPageRequest}
      allowsLinkPreview={false}
      // Nothing persists. On Android, `incognito` would clear the cookies of the whole app.
      incognito={Platform.OS === 'ios'}
      cacheEnabled={false}
      domStorageEnabled={false}
      // The app draws its own key row, and focuses the text from script.
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      // The page's own element scrolls, and React Native applies the insets.
      scrollEnabled={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      // The font size that the page receives already includes the system font scale.
      textZoom={100}
      setBuiltInZoomControls={false}
      webviewDebuggingEnabled={__DEV__}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
