import {
  Compartment,
  type Extension,
  type StateEffect,
} from '@codemirror/state';
import { EditorView, highlightActiveLine } from '@codemirror/view';
import type { PageOptions } from '../../src/editor/protocol';
import { createLineWrapping } from './lineWrapping';
import { syntaxHighlighting } from './syntaxHighlighting';

const optionsCompartment = new Compartment();

/** The style sheets read each palette colour from a variable of the same name. */
function formatStyle({ colors, fontSize, isDark }: PageOptions): string {
  return [
    ...Object.entries(colors).map(([name, color]) => `--${name}: ${color}`),
    `font-size: ${fontSize}px`,
    `color-scheme: ${isDark ? 'dark' : 'light'}`,
  ].join(';');
}

function listExtensions(options: PageOptions): Extension {
  return [
    EditorView.editorAttributes.of({ style: formatStyle(options) }),
    options.lineWrap ? createLineWrapping(options.fontSize) : [],
    options.syntaxHighlight ? syntaxHighlighting : [],
    // VoiceOver loses its position when the caret's line is redrawn.
    options.isScreenReaderEnabled ? [] : highlightActiveLine(),
  ];
}

export function configureOptions(options: PageOptions): Extension {
  return optionsCompartment.of(listExtensions(options));
}

export function reconfigureOptions(options: PageOptions): StateEffect<unknown> {
  return optionsCompartment.reconfigure(listExtensions(options));
}
