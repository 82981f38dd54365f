@font-face {
  font-family: Inter-Regular;
  src: url(../assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(../assets/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(../assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(../assets/fonts/Inter-Bold.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  overflow: hidden;
}

/* A field draws its own focus ring. */
input,
textarea {
  outline: none;
}

/* Grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
