/* Phones draw no scroll bar track and no focus ring around a text field. */
#root *,
[aria-modal] * {
  scrollbar-width: none;
}

:is(input, textarea):not(.panel *) {
  outline: none;
}

/* A phone's multiline field grows with its text. A textarea is two rows high, whatever it holds. */
textarea:not(.panel *) {
  field-sizing: content;
}
