import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { saveDocument } from '../editor/save/saveDocument';
import {
  useIsPending,
  useRuntime,
  useSession,
} from '../services/RuntimeContext';
import Button from './Button';
import MessageView from './MessageView';

interface CrashViewProps {
  onRetry: () => void;
}

export default function CrashView({ onRetry }: CrashViewProps): ReactNode {
  const runtime = useRuntime();
  const dirty = useSession(session => session.dirty);
  const displayName = useSession(session => session.displayName);
  const isSaving = useIsPending(runtime.saving);
  const message = dirty
    ? `Your changes to “${displayName}” are not lost. Save them before you continue.`
    : 'Your files are safe.\nNothing is left unsaved.';
  return (
    <SafeAreaView style={StyleSheet.absoluteFill}>
      <MessageView
        icon="triangle-alert"
        tone="error"
        title="Yamloft ran into a problem"
        message={message}
      >
        {dirty && (
          <Button
            label="Save"
            icon="save"
            isBusy={isSaving}
            onPress={() => void saveDocument(runtime, 'save')}
          />
        )}
        <Button
          label="Try again"
          variant={dirty ? 'tonal' : 'filled'}
          icon="rotate-cw"
          onPress={onRetry}
        />
      </MessageView>
    </SafeAreaView>
  );
}
