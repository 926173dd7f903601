@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
}
#root {
  display: flex;
}

/* A phone draws no focus ring around an input and reserves no width for scroll bars. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

/* A covered screen keeps its layout and scroll offset, as it does on a phone. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As on iOS: a long value ends in an ellipsis, and a multiline input grows with its text. */
input {
  text-overflow: ellipsis;
}
textarea {
  field-sizing: content;
}

/* react-native-web ignores selectionColor. */
::selection {
  background: #c87d4880;
}
