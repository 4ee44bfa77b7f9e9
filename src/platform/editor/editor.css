.rich-text {
  border: 1px solid #9c9c9c;
  border-radius: 6px;
  font:
    16px/1.6 'Noto Sans KR',
    sans-serif;
  color: #000;
  min-height: 269px;
}
.rich-text:focus-within {
  border-color: #1a7774;
}
.rich-text [role='toolbar'] {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  background: #fff;
  border-bottom: 1px solid #ececec;
  border-radius: 6px 6px 0 0;
}
.rich-text button {
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 6px;
  background: none;
  color: #000;
  font:
    700 18px Georgia,
    serif;
  cursor: pointer;
}
.rich-text button::before {
  content: attr(data-face);
}
.rich-text button.italic {
  font-style: italic;
}
.rich-text button[aria-pressed='true'] {
  background: #1a7774;
  color: #fff;
}
.rich-text [role='textbox'] {
  min-height: 208px;
  padding: 8px;
  outline: none;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
.rich-text :is(p, ul, ol) {
  margin: 0;
}
.rich-text :is(h1, h2, h3) {
  margin: 8px 0 4px;
  font-size: 20px;
}
.rich-text blockquote {
  margin: 4px 0;
  padding-left: 12px;
  border-left: 3px solid #2ac1bc;
  color: #464646;
}
