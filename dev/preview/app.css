@font-face {
  font-family: 'IBMPlexSans-Regular';
  src: url('../../src/assets/fonts/IBMPlexSans-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexSans-Medium';
  src: url('../../src/assets/fonts/IBMPlexSans-Medium.ttf');
}

@font-face {
  font-family: 'IBMPlexSans-SemiBold';
  src: url('../../src/assets/fonts/IBMPlexSans-SemiBold.ttf');
}

@font-face {
  font-family: 'IBMPlexSans-Bold';
  src: url('../../src/assets/fonts/IBMPlexSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: black;
}

#root {
  display: flex;
}

/* A phone draws no scroll bars, and the app draws its own focus border. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* FlashList mounts every row when a covered screen has no height. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* The row under the picker shows its value. */
select {
  opacity: 0 !important;
}
