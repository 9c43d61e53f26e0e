/* Phones draw no scroll bar track and no focus ring around a text field. */
#root *,
[aria-modal] * {
  scrollbar-width: none;
}

:is(input, textarea):not(.panel *) {
  outline: none;
}
