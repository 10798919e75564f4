body {
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-color: rgb(var(--color-outline)) transparent;
  scrollbar-width: thin;
}

/* Unlike dir="auto" alone, this skips isolated values when it picks a sentence's direction. */
div[dir='auto'] {
  unicode-bidi: plaintext;
}

html :focus-visible {
  outline: 2px solid rgb(var(--color-info));
  outline-offset: -2px;
}
