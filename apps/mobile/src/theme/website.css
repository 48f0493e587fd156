html {
  scrollbar-color: var(--outline) transparent;
  -webkit-tap-highlight-color: transparent;
}

:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}

/* A field's frame shows its focus, and a place where the focus only lands shows none. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

/* An outline would lie under a control's photo or fill, so the ring is drawn over them, dark inside for light photos. */
[data-tap]:focus-visible::after,
[data-ringed]:has(> :focus-visible)::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  border-radius: inherit;
  box-shadow:
    inset 0 0 0 2px var(--ink),
    inset 0 0 0 4px var(--page);
  pointer-events: none;
}

/* What the keyboard reaches stays clear of floating bars. */
[data-screen] * {
  scroll-padding-block: 8px;
}

@media (max-width: 899px) {
  [data-screen] * {
    scroll-padding-block: 64px 140px;
  }
}

/* A long word breaks before it leaves its box. */
[dir='auto'] {
  max-width: 100%;
}

[data-tap] {
  transition:
    scale 160ms cubic-bezier(0.2, 0.9, 0.3, 1),
    filter 120ms;
}

[data-tap]:active:not([aria-disabled='true']) {
  opacity: 0.8;
}

@media (prefers-reduced-motion: no-preference) {
  [data-tap='on']:active {
    scale: 0.96;
  }
}

@media (hover: hover) {
  [data-tap='on']:hover {
    filter: brightness(1.2);
  }
}

[data-dialog] {
  animation: fade-in 150ms ease-out;
}

@keyframes fade-in {
  from {
    opacity: 0;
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
