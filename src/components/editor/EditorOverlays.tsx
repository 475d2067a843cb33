import type { ReactNode } from 'react';
import { closeOverlay, type OverlayName } from '../../dialogs/dialogStore';
import { useDialogs, useRuntime } from '../../services/RuntimeContext';
import Layer from '../Layer';
import OverlayHost from '../overlays/OverlayHost';
import EditorMenu from './EditorMenu';
import GoToLineDialog from './GoToLineDialog';
import OutlineSheet from './outline/OutlineSheet';
import ReviewSheet from './review/ReviewSheet';
import ValidationSheet from './validation/ValidationSheet';

interface EditorOverlaysProps {
  onClose: () => void;
  /** The editor. As a child, it does not re-render when an overlay opens or closes. */
  children: ReactNode;
}

export default function EditorOverlays({
  onClose,
  children,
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
    <>
      <Layer isCovered={overlayName !== null}>{children}</Layer>
      <OverlayHost
        value={overlayName}
        onDismiss={() => closeOverlay(dialogs)}
        renderOverlay={name => overlays[name]}
      />
    </>
  );
}
