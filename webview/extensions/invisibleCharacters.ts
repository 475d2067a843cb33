import type { Extension } from '@codemirror/state';
import {
  Decoration,
  highlightSpecialChars,
  MatchDecorator,
} from '@codemirror/view';
import { decorateViewport } from './viewportDecorations';

const tabMark = Decoration.mark({ class: 'tab-character' });
const spaceMark = Decoration.mark({ class: 'non-ascii-space' });

// Marks, not widgets: a widget beside the caret disturbs Android keyboards.
const whitespaceDecorator = new MatchDecorator({
  regexp: /[\t\u00a0\u2000-\u200a\u202f\u3000]/g,
  decoration: ([character]) => (character === '\t' ? tabMark : spaceMark),
});

export const invisibleCharacters: Extension = [
  decorateViewport(view => whitespaceDecorator.createDeco(view)),
  highlightSpecialChars(),
];
