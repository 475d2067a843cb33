import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import type { EditorWebViewProps } from '../src/editor/editorWebView';
import { editorHtml } from '../src/generated/editorHtml';
import { previewOptions } from './previewOptions';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };</script>`;
const PAGE_HTML = editorHtml.replace('<head>', `<head>${BRIDGE_SCRIPT}`);

export default function PreviewEditorWebView({
  ref,
  onMessage,
  onTerminated,
}: EditorWebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { pageFault } = previewOptions;

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data =>
        frameRef.current?.contentWindow?.postMessage(data, '*'),
      requestFocus: () => frameRef.current?.focus(),
    }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
  });
  useLayoutEffect(() => {
    const forwardMessage = (event: MessageEvent<string>) =>
      handleMessage(event);
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, []);

  useEffect(() => {
    if (pageFault === 'terminate') onTerminated();
  }, [onTerminated, pageFault]);

  if (pageFault === 'throw')
    throw new Error('Scripted render error: page=throw');
  return (
    <iframe
      ref={frameRef}
      title="Editor page"
      sandbox="allow-scripts"
      srcDoc={pageFault ? '' : PAGE_HTML}
    />
  );
}
