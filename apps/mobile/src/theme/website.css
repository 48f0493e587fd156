html {
  scrollbar-color: var(--outline) transparent;
  -webkit-tap-highlight-color: transparent;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: -2px;
}

/* A field's frame shows its focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

[data-tap] {
  transition:
    transform 120ms ease-out,
    filter 120ms;
}

@media (hover: hover) {
  [data-tap='on']:hover {
    filter: brightness(1.2);
  }
}

/* Lists move their cells as they recycle them, and the browser must not scroll to follow one. */
* {
  overflow-anchor: none;
}

/* A screen behind another keeps its layout. Without one its list would measure nothing and lose its place. */
[aria-hidden='true']:has([data-screen]),
[hidden]:has([data-screen]) {
  display: flex !important;
  visibility: hidden;
}
