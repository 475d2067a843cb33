import { standardKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';
import type { Shortcut } from '../../src/editor/protocol';
import {
  deleteToEnclosingColumn,
  editorCommands,
  insertLineBreak,
  insertSoftTab,
} from '../commands';
import type { PostMessage } from '../documentSync';

const HISTORY_SHORTCUTS: Record<string, Shortcut | undefined> = {
  historyUndo: 'undo',
  historyRedo: 'redo',
};

export function createKeyBindings(postMessage: PostMessage): Extension {
  function forwardShortcut(shortcut: Shortcut): boolean {
    postMessage({ type: 'shortcutPressed', shortcut });
    return true;
  }

  return [
    keymap.of([
      { key: 'Mod-z', run: () => forwardShortcut('undo') },
      { key: 'Mod-Shift-z', run: () => forwardShortcut('redo') },
      { key: 'Mod-y', run: () => forwardShortcut('redo') },
      { key: 'Mod-s', run: () => forwardShortcut('save') },
      { key: 'Mod-f', run: () => forwardShortcut('search') },
      { key: 'Mod-g', run: () => forwardShortcut('goToLine') },
      { key: 'Enter', run: insertLineBreak, shift: insertLineBreak },
      { key: 'Backspace', run: deleteToEnclosingColumn },
      { key: 'Tab', run: insertSoftTab, shift: editorCommands.outdent },
      { key: 'Mod-]', run: editorCommands.indent },
      { key: 'Mod-[', run: editorCommands.outdent },
      { key: 'Mod-/', run: editorCommands.toggleComment },
      { key: 'Alt-ArrowUp', run: editorCommands.moveLineUp },
      { key: 'Alt-ArrowDown', run: editorCommands.moveLineDown },
      { key: 'Shift-Alt-ArrowDown', run: editorCommands.duplicateLine },
      ...standardKeymap,
    ]),
    // The browser's own undo would change the text in a way that looks like typing.
    EditorView.domEventHandlers({
      beforeinput({ inputType }) {
        const shortcut = HISTORY_SHORTCUTS[inputType];
        return shortcut !== undefined && forwardShortcut(shortcut);
      },
    }),
  ];
}
