@import '@fontsource-variable/inter/opsz.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  display: grid;
  place-items: center;
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#d4d7de, #2c2c2e);
}

/* The transform confines fixed-position overlays to the phone-sized frame. */
body {
  width: min(100vw, 430px);
  height: min(100vh, 932px);
  margin: 0;
  contain: paint;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

/* Inter has metrics close to those of the phones' system fonts. */
body :is([dir], input, textarea, button) {
  font-family: 'Inter Variable', sans-serif;
  letter-spacing: -0.015em;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its content on a phone. */
textarea {
  field-sizing: content;
}
