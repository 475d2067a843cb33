import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { getRuntime } from '../services/runtime';
import { RuntimeContext } from '../services/RuntimeContext';
import type { Services } from '../services/services';
import ThemeProvider from './ThemeProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export default function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  const runtime = getRuntime(services);
  const isStarted = useStore(runtime.isStarted);
  // The native launch colour stays until the stored theme is known.
  if (!isStarted) return null;
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>{children}</ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
