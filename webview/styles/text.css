#editor .cm-content {
  padding: 10px 0 48px;
  caret-color: var(--primary);
}

#editor ::selection {
  background-color: var(--selection);
}

/* The background image draws one indent guide for each level of the indentation. */
#editor .cm-line {
  padding: 0 12px 0 1px;
  background-image: repeating-linear-gradient(
    to right,
    var(--outlineVariant) 0 1px,
    transparent 1px var(--indentWidth)
  );
  background-position: 1px 0;
  background-repeat: no-repeat;
  background-size: max(0px, var(--indentation, 0px) - 0.5ch) 100%;
}

/* The limit leaves room for the text of a deeply indented line. */
#editor .cm-lineWrapping .cm-line {
  --hangingIndent: min(var(--indentation, 0px) + 2ch, 45vw);
  padding-left: calc(var(--hangingIndent) + 1px);
  text-indent: calc(-1 * var(--hangingIndent));
}

.no-wrap {
  white-space: pre;
}

#editor .cm-activeLine {
  background-color: var(--activeLine);
}

#editor .cm-line.error-line {
  background-color: var(--errorContainer);
}

.color-syntaxKey {
  color: var(--syntaxKey);
}

.color-syntaxString {
  color: var(--syntaxString);
}

.color-syntaxNumber {
  color: var(--syntaxNumber);
}

.color-syntaxKeyword {
  color: var(--syntaxKeyword);
}

.color-syntaxAnchor {
  color: var(--syntaxAnchor);
}

.color-syntaxComment {
  color: var(--syntaxComment);
}

.color-onSurfaceVariant {
  color: var(--onSurfaceVariant);
}

.search-match,
.current-match {
  border-radius: 3px;
  background-color: var(--searchMatch);
}

.current-match {
  box-shadow: 0 0 0 2px var(--warning);
}

.error-text,
.warning-text {
  text-decoration-line: underline;
  text-decoration-skip-ink: none;
  text-underline-offset: 0.2em;
}

.error-text {
  text-decoration-color: var(--error);
  text-decoration-style: wavy;
}

.warning-text {
  text-decoration-color: var(--warning);
  text-decoration-style: dotted;
  text-decoration-thickness: 2px;
}

/* A horizontal rule that ends in a vertical bar. */
.tab-character {
  --stroke: linear-gradient(var(--warning), var(--warning));
  background:
    var(--stroke) center / calc(100% - 4px) 1px no-repeat,
    var(--stroke) right 2px center / 1px 0.5em no-repeat;
}

/* A ring. */
.non-ascii-space {
  background: radial-gradient(
    circle,
    transparent 0.1em,
    var(--warning) 0.13em 0.2em,
    transparent 0.23em
  );
}

#editor .cm-specialChar {
  color: var(--error);
}

#editor .cm-foldPlaceholder {
  margin-left: 1ch;
  padding: 0 1.5ch;
  border: none;
  border-radius: 1em;
  background-color: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}
