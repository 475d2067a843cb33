import type { ReactNode } from 'react';
import { showValidation } from '../../editor/diagnostics/diagnosticActions';
import { getUncheckedReason } from '../../editor/diagnostics/validateDocument';
import { getCurrentValidation } from '../../editor/session/sessionStore';
import {
  useIsPending,
  useRuntime,
  useSession,
} from '../../services/RuntimeContext';
import type { Tone } from '../../theme';
import type { ValidationResult } from '../../validation/types';
import Chip from '../Chip';
import { useIsSlow } from '../hooks/useIsSlow';
import type { GlyphName } from '../Icon';

interface ChipContent {
  label: string;
  tone: Tone;
  icon?: GlyphName;
  isBusy?: boolean;
}

function getChipContent(
  result: ValidationResult | null,
  isChecking: boolean,
): ChipContent {
  if (!result && isChecking)
    return { label: 'Checking…', tone: 'neutral', isBusy: true };
  if (!result || getUncheckedReason(result)) {
    return { label: 'Not checked', tone: 'neutral', icon: 'circle-dashed' };
  }
  return result.ok
    ? { label: 'Valid', tone: 'success', icon: 'check' }
    : {
        label: `Error at line ${result.errors[0].line}`,
        tone: 'error',
        icon: 'circle-alert',
      };
}

export default function StatusChip(): ReactNode {
  const runtime = useRuntime();
  const result = useSession(getCurrentValidation);
  const isChecking = useIsSlow(useIsPending(runtime.validating));
  return (
    <Chip
      {...getChipContent(result, isChecking)}
      accessibilityHint="Shows the validation result"
      onPress={() => showValidation(runtime)}
    />
  );
}
