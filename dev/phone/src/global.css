@import "../../../apps/native/src/global.css";

@source "../../../apps/native/src";

html {
  color-scheme: dark;
}

/* The browser's stand-in for the native picker is an unstyled select element. */
select {
  min-height: 46px;
  margin-inline: 10px !important;
  background: var(--color-card);
  font: 16px var(--font-sans) !important;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role="switch"]) {
  background-color: var(--color-foreground) !important;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores this setting. Its modals wait for `animationend`, so `none` won't do. */
@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 1ms !important;
    animation-iteration-count: 1 !important;
  }
}
