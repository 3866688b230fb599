@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';
@import '@fontsource/roboto-mono/400.css';
@import '@fontsource/roboto-mono/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws overlay scroll bars and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, a covered screen keeps its layout. Without one, a virtualized list renders all rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Android's fonts. react-native-web gives every top-level Text dir="auto". */
body :is([dir='auto'], input, textarea) {
  font-family: Roboto, sans-serif;
}

body [style*='system-ui'],
body [style*='-apple-system'] {
  font-family: Roboto, sans-serif !important;
}

/* 1aiqnjv is react-native-web's class name hash for `fontFamily: 'monospace'`. */
body [class*='1aiqnjv'],
body [style*='monospace'] {
  font-family: 'Roboto Mono', monospace !important;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #e1e6ed;
  }

  /* Containment also confines fixed-position modals to the phone frame. */
  body {
    contain: strict;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 24px;
    box-shadow: 0 8px 32px rgb(0 0 0 / 20%);
  }
}

@media (min-width: 600px) and (prefers-color-scheme: dark) {
  html {
    background: #30353c;
  }
}
