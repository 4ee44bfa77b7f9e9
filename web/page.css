@font-face {
  font-family: 'Noto Sans KR';
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf');
}
@font-face {
  font-family: 'Noto Sans KR';
  font-weight: 700;
  src: url('@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  /* Unlike hidden, clip cannot be scrolled by focusing something in a sheet that is sliding in. */
  overflow: clip;
}
#root {
  display: flex;
  word-break: keep-all;
}
/* The verse lists keep their own place when rows change size. */
* {
  overflow-anchor: none;
}
input:focus,
textarea:focus {
  outline-color: #1a7774;
}
.original {
  flex: 1;
  overflow: auto;
  background: #ececec;
}
.original > div {
  aspect-ratio: 1 / 1.414;
  margin-bottom: 8px;
  background: #fff;
}
.original :is(canvas, img) {
  display: block;
  width: 100%;
}
/* A covered screen keeps its size: a list whose rows measure nothing would draw every one. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* A tab that lies beneath the shown one must not take the keyboard. */
[aria-hidden='true'] [role='tabpanel'] {
  visibility: hidden;
}
[tabindex='-1'] {
  outline: none;
}
