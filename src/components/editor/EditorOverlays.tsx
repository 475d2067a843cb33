import type { ReactNode } from 'react';
import { closeOverlay, type OverlayName } from '../../dialogs/dialogStore';
import { useDialogs, useRuntime } from '../../services/RuntimeContext';
import OverlayHost from '../overlays/OverlayHost';
import EditorMenu from './EditorMenu';
import GoToLineDialog from './GoToLineDialog';
import OutlineSheet from './outline/OutlineSheet';
import ReviewSheet from './review/ReviewSheet';
import ValidationSheet from './validation/ValidationSheet';

interface EditorOverlaysProps {
  onClose: () => void;
}

export default function EditorOverlays({
  onClose,
}: EditorOverlaysProps): ReactNode {
  const { dialogs } = useRuntime();
  const overlayName = useDialogs(state => state.overlay);
  const overlays: Record<OverlayName, ReactNode> = {
    menu: <EditorMenu onClose={onClose} />,
    validation: <ValidationSheet />,
    goToLine: <GoToLineDialog />,
    outline: <OutlineSheet />,
    review: <ReviewSheet />,
  };
  return (
    <OverlayHost
      value={overlayName}
      onDismiss={() => closeOverlay(dialogs)}
      renderOverlay={name => overlays[name]}
    />
  );
}
