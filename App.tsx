import type { ReactNode } from 'react';
import AppLayers from './src/components/AppLayers';
import AppProviders from './src/components/AppProviders';
import AppNavigator from './src/navigation/AppNavigator';
import type { Services } from './src/services/services';

interface AppProps {
  services: Services;
}

export default function App({ services }: AppProps): ReactNode {
  return (
    <AppProviders services={services}>
      <AppLayers>
        <AppNavigator />
      </AppLayers>
    </AppProviders>
  );
}
