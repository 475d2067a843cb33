import type { EditorCommand, HostMessage } from '../../../editor/protocol';
import type { GlyphName } from '../../Icon';

export interface EditorKey {
  label: string;
  message: HostMessage;
  icon?: GlyphName;
  character?: string;
  repeatsWhenHeld?: boolean;
}

function createCommandKey(
  label: string,
  icon: GlyphName,
  command: EditorCommand,
): EditorKey {
  return { label, icon, message: { type: 'runCommand', command } };
}

function createArrowKey(
  label: string,
  icon: GlyphName,
  command: EditorCommand,
): EditorKey {
  return { ...createCommandKey(label, icon, command), repeatsWhenHeld: true };
}

function createCharacterKey(label: string, character: string): EditorKey {
  return { label, character, message: { type: 'insertText', text: character } };
}

export const EDITOR_KEYS: EditorKey[] = [
  createCommandKey('Outdent', 'indent-decrease', 'outdent'),
  createCommandKey('Indent', 'indent-increase', 'indent'),
  createCharacterKey('Colon', ':'),
  createCharacterKey('Dash', '-'),
  createCommandKey('Toggle comment', 'hash', 'toggleComment'),
  createArrowKey('Move left', 'arrow-left', 'moveCaretLeft'),
  createArrowKey('Move right', 'arrow-right', 'moveCaretRight'),
  createArrowKey('Move up', 'arrow-up', 'moveCaretUp'),
  createArrowKey('Move down', 'arrow-down', 'moveCaretDown'),
  createCharacterKey('Double quote', '"'),
  createCharacterKey('Single quote', "'"),
  createCharacterKey('Left bracket', '['),
  createCharacterKey('Right bracket', ']'),
  createCharacterKey('Left brace', '{'),
  createCharacterKey('Right brace', '}'),
  createCharacterKey('Vertical bar', '|'),
  createCharacterKey('Greater than', '>'),
  createCharacterKey('Ampersand', '&'),
  createCharacterKey('Asterisk', '*'),
  createCharacterKey('Underscore', '_'),
  createCharacterKey('Slash', '/'),
  createCommandKey('Duplicate line', 'copy-plus', 'duplicateLine'),
  createCommandKey('Move line up', 'arrow-up-from-line', 'moveLineUp'),
  createCommandKey('Move line down', 'arrow-down-from-line', 'moveLineDown'),
];

export const HIDE_KEYBOARD_KEY: EditorKey = {
  label: 'Hide keyboard',
  icon: 'keyboard-off',
  message: { type: 'blurEditor' },
};
