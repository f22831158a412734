html {
  color-scheme: light dark;
}

/* Stands in for the phone's system font. The classes of Solway and Space Mono take precedence. */
body :is([dir="auto"], input, textarea):not(.font-display, .font-title, .font-mono, [aria-hidden]) {
  font-family: Inter, system-ui, sans-serif;
}

/* react-native-web colors the thumb of an active switch teal. */
div:has(+ input[role="switch"]) {
  background-color: #fffdf8 !important;
}

/* The tab navigator stacks its unselected tabs behind the selected one, and a phone does not. */
[aria-hidden="true"][style*="z-index: -1"] {
  content-visibility: hidden;
}

/* Tailwind's browser reset makes the text color of an empty input gray. */
body :is(input, textarea):placeholder-shown {
  color: var(--color-secondary);
}

:is(input, textarea):focus {
  outline: none;
}

#preview-panel {
  display: none;
}

@media (min-width: 800px) {
  html {
    background: light-dark(#ddd5c3, #26291f);
  }

  /* The transform makes the body the containing block of fixed elements, such as sheets. */
  html body {
    position: absolute;
    top: 50%;
    left: calc(50% - 380px);
    width: 390px;
    height: min(844px, 100% - 32px);
    overflow: visible;
    transform: translateY(-50%);
  }

  #root {
    overflow: hidden;
    border-radius: 28px;
  }

  #preview-panel {
    position: absolute;
    inset: 0 auto 0 414px;
    display: flex;
    width: 346px;
  }
}
