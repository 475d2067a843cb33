import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { closeOverlay, hasOpenDialog } from '../dialogs/dialogStore';
import { reportCrash } from '../services/crashHandling';
import {
  useDialogs,
  useOfflineNotice,
  useRuntime,
} from '../services/RuntimeContext';
import { useTheme } from '../theme';
import ConnectivityGate from './ConnectivityGate';
import CrashBoundary from './CrashBoundary';
import Layer from './Layer';
import DialogHost from './overlays/DialogHost';
import Snackbar from './overlays/Snackbar';

interface AppLayersProps {
  /** The screens. */
  children: ReactNode;
}

/** Stacks the snackbar, the dialogs and the offline gate over the screens. */
export default function AppLayers({ children }: AppLayersProps): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const hasDialog = useDialogs(hasOpenDialog);
  const hasGate = useOfflineNotice() === 'gate';
  const isAdPresenting = useStore(
    runtime.ads.store,
    state => state.status === 'presenting',
  );

  function handleCrash(error: unknown): void {
    closeOverlay(runtime.dialogs);
    void reportCrash(runtime, error);
  }

  return (
    <View
      collapsable={false}
      style={[
        styles.fill,
        isAdPresenting && styles.blocked,
        { backgroundColor: colors.background },
      ]}
    >
      <Layer isCovered={hasGate}>
        <Layer isCovered={hasDialog}>
          <CrashBoundary onCrash={handleCrash}>{children}</CrashBoundary>
        </Layer>
        <Snackbar />
        <DialogHost />
      </Layer>
      {hasGate && <ConnectivityGate />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // No edit may start under an ad that is about to appear.
  blocked: { pointerEvents: 'none' },
});
