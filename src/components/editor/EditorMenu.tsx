import type { ReactNode } from 'react';
import { openOverlay } from '../../dialogs/dialogStore';
import { selectAllText } from '../../editor/page/selectionActions';
import { requestSave } from '../../editor/save/saveDocument';
import { useRuntime } from '../../services/RuntimeContext';
import Menu, { type MenuItem } from '../overlays/Menu';

interface EditorMenuProps {
  onClose: () => void;
}

export default function EditorMenu({ onClose }: EditorMenuProps): ReactNode {
  const runtime = useRuntime();
  const { dialogs } = runtime;
  const items: MenuItem[] = [
    {
      label: 'Save As',
      icon: 'save-all',
      onSelect: () => void requestSave(runtime, 'saveAs'),
    },
    {
      label: 'Go to line',
      icon: 'corner-down-right',
      onSelect: () => openOverlay(dialogs, 'goToLine'),
    },
    {
      label: 'Select all',
      icon: 'text-select',
      onSelect: () => selectAllText(runtime),
    },
    {
      label: 'Outline',
      icon: 'list-tree',
      onSelect: () => openOverlay(dialogs, 'outline'),
    },
    {
      label: 'Review changes',
      icon: 'file-diff',
      onSelect: () => openOverlay(dialogs, 'review'),
    },
    { label: 'Close', icon: 'x', onSelect: onClose },
  ];
  return <Menu label="Editor options" items={items} />;
}
