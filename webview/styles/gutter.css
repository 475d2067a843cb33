/* Opaque, because the text scrolls sideways beneath it. */
#editor .cm-gutters {
  border: none;
  background-color: var(--surface);
  color: var(--syntaxComment);
  user-select: none;
}

#editor .cm-lineNumbers .cm-gutterElement {
  min-width: calc(2ch + 16px);
  padding: 0 0 0 8px;
  font-size: 0.86em;
  line-height: calc(1.57 / 0.86);
}

#editor .cm-activeLineGutter {
  background-color: var(--activeLine);
  color: var(--onSurface);
}

#editor .cm-gutterElement.warning-line {
  color: var(--warning);
  font-weight: bold;
}

#editor .cm-gutterElement.error-line {
  background-color: var(--errorContainer);
  color: var(--error);
  font-weight: bold;
}

.marker-gutter {
  width: 1.15em;
}

.marker-gutter .cm-gutterElement::before {
  display: block;
  box-sizing: border-box;
  margin: 0 auto;
}

/* A chevron. */
#editor .foldable::before,
#editor .folded::before {
  content: '';
  width: 0.38em;
  height: 0.38em;
  margin-top: 0.52em;
  border: solid var(--outline);
  border-width: 0 1px 1px 0;
  transform: rotate(45deg);
}

#editor .folded::before {
  margin-top: 0.6em;
  border-color: var(--primary);
  border-width: 0 2px 2px 0;
  transform: rotate(-45deg);
}

/* An exclamation mark: in a triangle for a warning, and in a circle for an error. */
#editor .marker-gutter .warning-line::before,
#editor .marker-gutter .error-line::before {
  content: '!';
  width: 1.3em;
  height: 1.3em;
  margin-top: 0.6em;
  border: none;
  background-color: var(--warning);
  color: var(--surface);
  font-size: 0.62em;
  line-height: 1.55;
  text-align: center;
  transform: none;
  clip-path: polygon(50% 0, 100% 100%, 0 100%);
}

#editor .marker-gutter .error-line::before {
  background-color: var(--error);
  line-height: 1.3;
  clip-path: circle(50%);
}
