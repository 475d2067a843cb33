@font-face {
  font-family: Lucide;
  src: url('../node_modules/@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../src/generated/JetBrainsMono-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  position: relative;
  display: flex;
  overflow: clip;
}

iframe {
  flex: 1;
  min-height: 0;
  border: 0;
  /* A frame is transparent only if its scheme equals that of its document's root. */
  color-scheme: light;
}

/* The browser turns the screen reader's focus into keyboard focus, which a phone does not draw. */
[role='menuitem']:first-child {
  outline: none;
}

/* In a desktop window, show the app at phone size. */
@media (pointer: fine) and (min-width: 900px) {
  body {
    display: grid;
    place-items: center;
    background: light-dark(#8792a3, #2c3645);
  }

  #root {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow: 0 12px 40px #0006;
  }
}
