import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../services/RuntimeContext';
import { useTheme } from '../theme';
import Button from './Button';
import { useAnnouncement } from './hooks/useAnnouncement';
import MessageView from './MessageView';

const MESSAGE =
  'An internet connection is required. This screen closes when you’re back online.';

export default function ConnectivityGate(): ReactNode {
  const { colors } = useTheme();
  const { isRetrying, retryConnection } = useStore(useRuntime().connectivity);
  useAnnouncement(MESSAGE);
  return (
    <SafeAreaView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <MessageView icon="wifi-off" title="You’re offline" message={MESSAGE}>
        <Button
          label="Retry"
          icon="rotate-cw"
          isBusy={isRetrying}
          onPress={() => void retryConnection()}
        />
      </MessageView>
    </SafeAreaView>
  );
}
