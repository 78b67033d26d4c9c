@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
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
  /* The toast waits below the edge. With `hidden`, scrolling something into view would shift the whole app. */
  overflow: clip;
}

/* Grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/*
 * React Navigation hides the screens behind with `display: none`. A list there measures its rows as
 * 0 high, so it draws them all and fetches every page. Hidden this way, they keep their sizes.
 */
@supports (content-visibility: hidden) {
  div[style*='display: none']:has(> [aria-hidden='true']) {
    display: flex !important;
    content-visibility: hidden;
    pointer-events: none !important;
  }
}
