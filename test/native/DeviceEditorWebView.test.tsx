import { setPlatform, webViewModule } from './nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';
import type { EditorWebViewHandle } from '../../src/editor/editorWebView';
import { editorHtml } from '../../src/generated/editorHtml';
import { DeviceEditorWebView } from '../../src/native/DeviceEditorWebView';

const LOCK_IDENTIFIER = 7;

function renderWebView() {
  const props = {
    ref: createRef<EditorWebViewHandle>(),
    onMessage: jest.fn(),
    onTerminated: jest.fn(),
  };
  render(<DeviceEditorWebView {...props} />);
  return { ...props, nativeView: screen.root.findByType('RNCWebView') };
}

function requestNavigation(nativeView, url: string) {
  fireEvent(nativeView, 'shouldStartLoadWithRequest', {
    nativeEvent: { url, lockIdentifier: LOCK_IDENTIFIER },
  });
  const [isAllowed] =
    webViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall;
  return isAllowed;
}

test('the view loads the inline editor page', () => {
  const { nativeView } = renderWebView();
  const { html, baseUrl } = nativeView.props.newSource;
  expect(html === editorHtml).toBe(true);
  expect(requestNavigation(nativeView, baseUrl)).toBe(true);
});

test.each([
  'https://other.invalid/',
  'https://editor.yamloft.invalid/?text=secret',
  'https://editor.yamloft.invalid.other.invalid/',
  'mailto:someone@other.invalid',
  'file:///notes.yaml',
])('navigation to %s is refused, and not passed to the system', url => {
  expect(requestNavigation(renderWebView().nativeView, url)).toBe(false);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a page message reaches onMessage as a string', () => {
  const { nativeView, onMessage } = renderWebView();
  fireEvent(nativeView, 'message', { nativeEvent: { data: '{"a":1}' } });
  expect(onMessage).toHaveBeenCalledWith('{"a":1}');
});

test('postMessage passes the string to the native view unchanged', () => {
  const postMessage = jest.spyOn(Commands, 'postMessage').mockImplementation();
  renderWebView().ref.current.postMessage('"</script>`${text}`"');
  expect(postMessage.mock.lastCall[1]).toBe('"</script>`${text}`"');
});

test('requestFocus focuses the native view', () => {
  const requestFocus = jest
    .spyOn(Commands, 'requestFocus')
    .mockImplementation();
  renderWebView().ref.current.requestFocus();
  expect(requestFocus).toHaveBeenCalledTimes(1);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  '%s calls onTerminated',
  eventName => {
    const { nativeView, onTerminated } = renderWebView();
    fireEvent(nativeView, eventName, { nativeEvent: {} });
    expect(onTerminated).toHaveBeenCalledTimes(1);
  },
);

test.each([
  ['ios', true],
  ['android', false],
] as const)(
  'on %s the page has no storage, and incognito is %s',
  (platform, incognito) => {
    setPlatform(platform);
    expect(renderWebView().nativeView.props).toMatchObject({
      cacheEnabled: false,
      domStorageEnabled: false,
      incognito,
    });
  },
);

test("the view is transparent instead of the library's white", () => {
  const { style } = renderWebView().nativeView.props;
  expect(StyleSheet.flatten(style).backgroundColor).toBe('transparent');
});

test('the system adds no scrolling, zoom, font scale or keyboard bar', () => {
  expect(renderWebView().nativeView.props).toMatchObject({
    automaticallyAdjustContentInsets: false,
    hideKeyboardAccessoryView: true,
    scrollEnabled: false,
    setBuiltInZoomControls: false,
    textZoom: 100,
  });
});

test('scripted focus can show the iOS keyboard', () => {
  expect(renderWebView().nativeView).toHaveProp(
    'keyboardDisplayRequiresUserAction',
    false,
  );
});
