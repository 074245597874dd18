/** The variables come from `@dailies/theme`, and the font files from `assets.ts`. */
export const PAGE_STYLES = `
@font-face { font-family: "DM Sans"; font-weight: 100 1000; font-display: swap; src: url(sans.woff2); }
@font-face { font-family: "DM Serif Display"; font-display: swap; src: url(serif.woff2); }
@font-face { font-family: "Geist Mono"; font-weight: 100 900; font-display: swap; src: url(mono.woff2); }

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 2px solid var(--color-primary); outline-offset: 2px; }

body {
  background: var(--color-background);
  color: var(--color-foreground);
  font: 1rem/1.5 "DM Sans", system-ui, sans-serif;
  overflow-wrap: anywhere;
}
main { max-width: 27rem; margin-inline: auto; padding: 2.5rem 1.25rem; }
h1 { margin-block: 0.375rem 0.75rem; font: 2.25rem/1.1 "DM Serif Display", serif; }
p { color: var(--color-muted); }
strong { color: var(--color-foreground); font-weight: 600; }

.eyebrow { font: 0.75rem "Geist Mono", monospace; letter-spacing: 0.1em; text-transform: uppercase; }
.hint { margin-top: 1.25rem; font-size: 0.875rem; text-align: center; text-wrap: balance; }
.error { margin-top: 0.5rem; color: var(--color-danger); font-size: 0.875rem; }
.notice {
  margin-top: 1rem;
  padding: 0.75rem 1rem;
  border-radius: var(--radius-control);
  background: var(--color-free-tint);
  color: var(--color-free);
}

label { display: block; margin-block: 1.75rem 0.5rem; font-size: 0.875rem; font-weight: 600; }
input, .button { width: 100%; min-height: 3.25rem; border-radius: var(--radius-control); font: inherit; }
input { padding: 0.75rem 1rem; border: 1px solid var(--color-input); background: var(--color-card); color: inherit; }
input:focus-visible { outline-offset: -1px; }
input[aria-invalid="true"] { border-color: var(--color-danger); outline-color: var(--color-danger); }
#code { font: 1.75rem "Geist Mono", monospace; letter-spacing: 0.3em; text-align: center; }

.button {
  display: grid;
  place-items: center;
  padding: 0.5rem;
  border: 0;
  background: var(--color-raised);
  color: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.75; }
.primary { margin-top: 1rem; background: var(--color-primary); color: var(--color-background); }
form > .button:only-child { margin-top: 1.75rem; }
.actions { display: grid; grid-template-columns: repeat(auto-fit, minmax(11.5rem, 1fr)); gap: 0.5rem; margin-top: 0.75rem; }
`;
