import type { BackButton } from '../src/dialogs/backButton';

interface ManualBackButton extends BackButton {
  /** Returns true if a handler took the press. */
  pressBack(): boolean;
}

export function createManualBackButton(): ManualBackButton {
  const handlers = new Set<() => boolean>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    pressBack: () => [...handlers].reverse().some(handler => handler()),
  };
}
