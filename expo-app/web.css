body {
  -webkit-font-smoothing: antialiased;
  /* Large text hyphenates only the words that may not fit on a line. */
  hyphenate-limit-chars: 10 3 3;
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

/* The ring has too little contrast inside a solid button. */
html .bg-accent:focus-visible {
  outline-offset: 2px;
}

/* The compiled Tailwind reset gives an empty field, and so its caret, a grey that is too pale on white. */
html :is(input, textarea):placeholder-shown {
  color: rgb(var(--color-foreground));
}

input {
  text-overflow: ellipsis;
}
