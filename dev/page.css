@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../src/resource/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../src/resource/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/resource/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  overflow: hidden;
  background: #0c0a09;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
}

/* Phones draw overlay scrollbars, which take no width from the layout. */
#app * {
  scrollbar-width: none;
}

/* A phone rasterizes each of these views once, then only composites it. */
[data-testid^='visualizer-'] > div {
  will-change: transform, opacity;
}

#panel {
  display: none;
}

/* A wide page shows the app in a phone frame, beside the panel. */
@media (min-width: 860px) and (orientation: landscape) {
  body {
    --frame-height: min(844px, 100vh - 48px);
    background: #1b1918;
  }

  /* Modals are appended to the body; the transform confines them to the frame. */
  #app,
  body > div:not(:empty) {
    position: fixed;
    inset: 50% auto auto calc(50% - 375px);
    width: 390px;
    height: var(--frame-height);
    overflow: hidden;
    border-radius: 32px;
    transform: translateY(-50%);
  }

  #app {
    box-shadow:
      0 0 0 9px #000,
      0 0 0 11px #45403c,
      0 30px 80px #000;
  }

  #panel {
    position: fixed;
    top: 50%;
    left: calc(50% + 75px);
    display: block;
    width: 300px;
    max-height: var(--frame-height);
    overflow-y: auto;
    transform: translateY(-50%);
  }
}
