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
body :not([style*='MaterialDesignIcons']) {
  font-family: 'Inter Variable', sans-serif !important;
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

/* At its default height, browsers clip the descenders of the tab labels. */
div:has(> [role='tablist']) {
  height: 58px !important;
}

/* react-native-web draws a small switch of its own. This gives it the shape it has on iOS. */
div:has(> input[role='switch']) {
  justify-content: center;
  width: 51px !important;
  height: 31px !important;

  > :first-child {
    height: 100%;
    border-radius: 16px !important;
    background: light-dark(#e6e6eb, #39393d) !important;
  }

  > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin-left: 2px !important;
    background: #fff !important;
    box-shadow: 0 1px 3px #0004 !important;
  }

  &:has(:checked) > :first-child {
    background: #1f63db !important;
  }

  &:has(:checked) > :nth-child(2) {
    margin-left: -29px !important;
  }

  &:has(:disabled) {
    opacity: 0.4;
  }
}

/*
 * A covered screen keeps its layout on a phone. With `display: none`, a list would measure its
 * rows as 0 points high and render all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
