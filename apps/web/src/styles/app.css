@import "tailwindcss";
@import "@dailies/theme/tokens.css";
@import "@fontsource-variable/dm-sans";
@import "@fontsource-variable/geist-mono";
@import "@fontsource/dm-serif-display";

@source "../../../../packages/theme/src";

@theme {
  --font-sans: "DM Sans Variable", system-ui, sans-serif;
  --font-display: "DM Serif Display", Georgia, serif;
  --font-mono: "Geist Mono Variable", ui-monospace, monospace;
}

@layer base {
  html {
    /* Keeps a focused control clear of the sticky header, a form's footer and the tab bar. */
    scroll-padding-block: 6rem 10rem;
  }

  body {
    @apply bg-background text-foreground text-sm wrap-break-word antialiased;
  }

  #root {
    /* Keeps portalled popups above the sticky header. */
    isolation: isolate;
  }

  *,
  ::before,
  ::after {
    @apply border-line motion-reduce:transition-none!;
  }

  :focus-visible {
    @apply outline-foreground outline-2 outline-offset-2;
  }

  ::selection {
    @apply bg-primary text-background;
  }

  button:enabled {
    cursor: pointer;
  }
}

/* The centred column that the header and every page share. */
@utility page-column {
  @apply mx-auto w-full max-w-312 px-4 sm:px-6;
}

@utility eyebrow {
  @apply font-mono text-[0.6875rem] leading-4 font-normal tracking-widest uppercase;
}

@utility hatched {
  background-image: repeating-linear-gradient(
    135deg,
    color-mix(in oklab, var(--color-primary) 22%, transparent) 0 2px,
    transparent 2px 7px
  );
}

@utility link {
  @apply text-foreground decoration-input hover:decoration-primary rounded-xs font-medium underline underline-offset-4;
}
