@font-face {
  font-family: Commissioner-Regular;
  src: url('../../assets/fonts/Commissioner-Regular.ttf');
}
@font-face {
  font-family: Commissioner-SemiBold;
  src: url('../../assets/fonts/Commissioner-SemiBold.ttf');
}
@font-face {
  font-family: Commissioner-Bold;
  src: url('../../assets/fonts/Commissioner-Bold.ttf');
}
@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  color-scheme: light dark;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A phone shows no scrollbar, and the app draws its own focus border. */
#root div {
  scrollbar-width: none;
}
input[dir],
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.insets [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* react-native-web draws a small Material switch; this gives it a phone's shape. */
div:has(> [role='switch']) {
  width: 50px !important;
  height: 30px !important;
}
div:has(> [role='switch']) > div:first-child {
  height: 100%;
  border-radius: 15px !important;
}
div:has(+ [role='switch']) {
  width: 26px !important;
  height: 26px !important;
  margin: 2px !important;
  background: #fff !important;
}
div:has(+ [role='switch']:checked) {
  margin-left: -28px !important;
}
