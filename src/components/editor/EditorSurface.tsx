import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { hasOpenDialog } from '../../dialogs/dialogStore';
import type { EditorWebViewHandle } from '../../editor/editorWebView';
import { handlePageMessage } from '../../editor/page/handlePageMessage';
import {
  useDialogs,
  useRuntime,
  useSession,
} from '../../services/RuntimeContext';
import { radius, useStyles, type Palette } from '../../theme';
import Button from '../Button';
import { useIsSlow } from '../hooks/useIsSlow';
import MessageView from '../MessageView';
import ProgressView from '../ProgressView';
import { usePageLifecycle } from './usePageLifecycle';
import { usePageOptions } from './usePageOptions';

interface PageStatusProps {
  onRetry: () => void;
}

/** Covers the page while it is loading, has failed, or is empty. */
function PageStatus({ onRetry }: PageStatusProps): ReactNode {
  const styles = useStyles(buildStyles);
  const { opening, page } = useRuntime();
  const { status, hasFocus } = useStore(page.store);
  const isOpeningFile = useStore(opening, ({ request }) => request !== null);
  const hasDialog = useDialogs(hasOpenDialog);
  const isEmpty = useSession(session => session.text === '');
  const isLoading = useIsSlow(
    status === 'loading' || (isOpeningFile && !hasDialog),
  );

  if (status === 'failed') {
    return (
      <View style={styles.cover}>
        <MessageView
          icon="triangle-alert"
          tone="warning"
          title="The editor didn’t load"
          message="Your text is safe, and Save still works."
        >
          <Button label="Retry" icon="rotate-cw" onPress={onRetry} />
        </MessageView>
      </View>
    );
  }
  if (isLoading) {
    return (
      <View style={styles.cover}>
        <ProgressView label="Loading…" />
      </View>
    );
  }
  if (status === 'ready' && isEmpty && !hasFocus) {
    return (
      <View style={styles.hint}>
        <MessageView
          icon="text-cursor"
          tone="neutral"
          message="Tap anywhere to start typing."
        />
      </View>
    );
  }
  return null;
}

export default function EditorSurface(): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles(buildStyles);
  const { EditorWebView } = runtime.services;
  const { mountKey, isMounted, restartPage, handleTermination } =
    usePageLifecycle();
  const setView = useCallback(
    (view: EditorWebViewHandle | null) => runtime.page.setView(view),
    [runtime],
  );
  usePageOptions();

  return (
    <View style={styles.surface}>
      {isMounted && (
        <EditorWebView
          key={mountKey}
          ref={setView}
          onMessage={data => handlePageMessage(runtime, data)}
          onTerminated={handleTermination}
        />
      )}
      <PageStatus onRetry={restartPage} />
    </View>
  );
}

const buildStyles = (colors: Palette) =>
  StyleSheet.create({
    surface: {
      flex: 1,
      minHeight: 72,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    cover: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
    hint: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  });
