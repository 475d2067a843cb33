@import '@fontsource/jetbrains-mono/400.css';
@import './text.css';
@import './gutter.css';

/* The editor's scroller is the only one, and React Native applies every inset. */
html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: transparent;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

/* The `#editor` prefix gives a rule precedence over CodeMirror's base theme. */
#editor {
  height: 100%;
  color: var(--onSurface);
  outline: none;
}

#editor .cm-scroller {
  /* A pinch changes the font size, and must not zoom the page. */
  touch-action: pan-x pan-y;
  font-family: 'JetBrains Mono', monospace;
  font-variant-ligatures: none;
  line-height: 1.57;
  overscroll-behavior: contain;
}
