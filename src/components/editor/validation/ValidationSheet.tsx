import { useMemo, type ReactNode } from 'react';
import { listProblems } from '../../../editor/diagnostics/diagnosticActions';
import { getUncheckedReason } from '../../../editor/diagnostics/validateDocument';
import { getCurrentValidation } from '../../../editor/session/sessionStore';
import { useSession } from '../../../services/RuntimeContext';
import { formatCount } from '../../../text/formatCount';
import type { Tone } from '../../../theme';
import type { ValidationResult } from '../../../validation/types';
import AppText from '../../AppText';
import Button from '../../Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { GlyphName } from '../../Icon';
import IconBadge from '../../IconBadge';
import BottomSheet from '../../overlays/BottomSheet';
import { useOverlay } from '../../overlays/OverlayContext';
import SheetHeader from '../../overlays/SheetHeader';
import TapGuard from '../../TapGuard';
import ProblemList from './ProblemList';

interface Summary {
  title: string;
  subtitle?: string;
  icon: GlyphName;
  tone: Tone;
  isBusy?: boolean;
}

const CHECKING_SUMMARY: Summary = {
  title: 'Checking…',
  icon: 'circle-dashed',
  tone: 'neutral',
  isBusy: true,
};
const UNCHECKED_SUMMARY: Summary = {
  title: 'This file could not be checked',
  icon: 'circle-dashed',
  tone: 'neutral',
};

function hasSingleError({ errors, warnings }: ValidationResult): boolean {
  return errors.length === 1 && warnings.length === 0;
}

function summarizeResult(result: ValidationResult): Summary {
  const { ok, documentCount, errors, warnings } = result;
  const subtitle =
    warnings.length > 0 ? formatCount(warnings.length, 'warning') : undefined;
  if (ok) {
    const title = `Valid YAML, ${formatCount(documentCount, 'document')}`;
    return { title, subtitle, icon: 'check', tone: 'success' };
  }
  const [{ title, line, col }] = errors;
  const titles = hasSingleError(result)
    ? { title, subtitle: `Line ${line}, column ${col}` }
    : { title: formatCount(errors.length, 'error'), subtitle };
  return { ...titles, icon: 'circle-alert', tone: 'error' };
}

export default function ValidationSheet(): ReactNode {
  const { onDismiss } = useOverlay();
  const result = useSession(getCurrentValidation);
  const hasFailed = useSession(session => session.hasValidationFailed);
  const problems = useMemo(() => listProblems(result), [result]);
  const isChecking = !result && !hasFailed;
  const uncheckedReason = isChecking ? null : getUncheckedReason(result);

  let summary = CHECKING_SUMMARY;
  if (uncheckedReason) summary = UNCHECKED_SUMMARY;
  else if (result) summary = summarizeResult(result);
  const { title, subtitle, ...badgeProps } = summary;
  useAnnouncement(subtitle ? `${title}. ${subtitle}` : title);

  return (
    <BottomSheet
      label="Validation result"
      header={
        <SheetHeader
          title={title}
          subtitle={subtitle}
          badge={<IconBadge {...badgeProps} />}
        />
      }
    >
      {uncheckedReason && (
        <AppText color="onSurfaceVariant">{uncheckedReason}</AppText>
      )}
      {result && problems.length > 0 ? (
        <ProblemList problems={problems} hasRows={!hasSingleError(result)} />
      ) : (
        <Button
          label={isChecking ? 'Keep editing' : 'Done'}
          variant="tonal"
          onPress={onDismiss}
        />
      )}
      <TapGuard content={result} />
    </BottomSheet>
  );
}
