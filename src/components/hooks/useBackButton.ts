import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../../services/RuntimeContext';

/** Takes over Android's Back while `isEnabled`. The handler that was enabled last wins. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const { backButton } = useRuntime().services;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    return backButton.subscribe(() => {
      handleBack();
      return true;
    });
  }, [backButton, isEnabled]);
}
