import type { ReactNode } from 'react';
import { useDialogs } from '../../services/RuntimeContext';
import AppText from '../AppText';
import Dialog from './Dialog';
import OverlayHost from './OverlayHost';

/** Shows the dialogs that `showDialog` queues. */
export default function DialogHost(): ReactNode {
  const dialog = useDialogs(state => state.dialogQueue.at(0) ?? null);
  return (
    <OverlayHost
      value={dialog}
      onDismiss={() => dialog?.onClose(null)}
      renderOverlay={({ title, message, actions, onClose }) => (
        <Dialog title={title} actions={actions} onAction={onClose}>
          <AppText color="onSurfaceVariant">{message}</AppText>
        </Dialog>
      )}
    />
  );
}
