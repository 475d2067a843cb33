import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import App from '../App';
import AppProviders from '../src/components/AppProviders';
import AppText from '../src/components/AppText';
import Layer from '../src/components/Layer';
import Dialog from '../src/components/overlays/Dialog';
import OverlayHost from '../src/components/overlays/OverlayHost';
import type { Services } from '../src/services/services';
import CreateFileSheet from './CreateFileSheet';
import PickFileSheet from './PickFileSheet';
import { systemScreenStore, type OpenSystemScreen } from './systemScreenStore';

interface PreviewProps {
  services: Services;
}

function renderSystemScreen(screen: OpenSystemScreen): ReactNode {
  switch (screen.kind) {
    case 'pick':
      return <PickFileSheet {...screen} />;
    case 'create':
      return <CreateFileSheet {...screen} />;
    case 'ad':
      return (
        <Dialog
          title="Scripted ad"
          actions={[{ label: 'Close ad', variant: 'filled' }]}
          onAction={() => screen.onClose(null)}
        >
          <AppText color="onSurfaceVariant">{`A phone shows its ${screen.format} ad here.`}</AppText>
        </Dialog>
      );
  }
}

/** The app, under stand-ins for the screens that the system draws on a phone. */
export default function Preview({ services }: PreviewProps): ReactNode {
  const { screen } = useStore(systemScreenStore);
  return (
    <>
      <Layer isCovered={screen !== null}>
        <App services={services} />
      </Layer>
      {screen && (
        <View style={StyleSheet.absoluteFill}>
          <AppProviders services={services}>
            <OverlayHost
              value={screen}
              onDismiss={() => screen.onClose(null)}
              renderOverlay={renderSystemScreen}
            />
          </AppProviders>
        </View>
      )}
    </>
  );
}
