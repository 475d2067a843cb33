import { createStore } from 'zustand';
import type { AdFormat } from '../src/ads/adPacing';

type SystemScreen =
  | { kind: 'pick' }
  | { kind: 'create'; suggestedName: string }
  | { kind: 'ad'; format: AdFormat };

export type OpenSystemScreen = SystemScreen & {
  onClose: (fileName: string | null) => void;
};

export const systemScreenStore = createStore<{
  screen: OpenSystemScreen | null;
}>(() => ({ screen: null }));

/** Resolves to the name of the file that the user chose, or to null. */
export function showSystemScreen(screen: SystemScreen): Promise<string | null> {
  return new Promise(resolve => {
    function onClose(fileName: string | null): void {
      systemScreenStore.setState({ screen: null });
      resolve(fileName);
    }
    systemScreenStore.setState({ screen: { ...screen, onClose } });
  });
}
